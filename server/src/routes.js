import { registerAuthRoutes } from './auth/routes.js';
import { registerClockConflictRoutes } from './clock-conflicts/routes.js';
import { registerClockRoutes } from './clock/routes.js';
import { registerCommentRoutes } from './comments/routes.js';
import { registerCompanyRoutes } from './company/routes.js';
import { registerDefectRoutes } from './defects/routes.js';
import { registerDeviceTokenRoutes } from './device-tokens/routes.js';
import { registerExportRoutes } from './exports/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import { registerHoursRoutes } from './hours/routes.js';
import { registerInvitationRoutes } from './invitations/routes.js';
import { registerLocationRoutes } from './locations/routes.js';
import { registerMeRoutes } from './me/routes.js';
import { registerMemberRoutes } from './members/routes.js';
import { registerNfcTagRoutes } from './nfc-tags/routes.js';
import { registerOnDutyRoutes } from './on-duty/routes.js';
import { registerPasswordResetRoutes } from './password-reset/routes.js';
import { registerPhotoRoutes } from './photos/routes.js';
import { registerShiftRoutes } from './shifts/routes.js';
import { registerTimeEntryRoutes } from './time-entries/routes.js';
import { registerWebPlatformRoutes } from './web-platform/routes.js';

export function registerRoutes(app, dependencies) {
  // Express tests routes in order, so the most frequent ones are first.
  registerClockRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerMeRoutes(app, dependencies);
  registerTimeEntryRoutes(app, dependencies);
  registerLocationRoutes(app, dependencies);
  registerNfcTagRoutes(app, dependencies);
  registerMemberRoutes(app, dependencies);
  registerCompanyRoutes(app, dependencies);
  registerInvitationRoutes(app, dependencies);
  registerPasswordResetRoutes(app, dependencies);
  registerHoursRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerClockConflictRoutes(app, dependencies);
  registerShiftRoutes(app, dependencies);
  registerOnDutyRoutes(app, dependencies);
  registerDefectRoutes(app, dependencies);
  registerPhotoRoutes(app, dependencies);
  registerCommentRoutes(app, dependencies);
  registerDeviceTokenRoutes(app, dependencies);
  registerWebPlatformRoutes(app, dependencies);
}

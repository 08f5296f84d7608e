import { ApiError } from '@dutytap/domain/api-error';
import { createSessionStore } from '../stores/session-store';
import { createApiClient } from './api/api-client';
import { createHttpClient } from './api/http-client';
import { createQueryClient } from './api/query-client';
import { createTokenManager } from './api/token-manager';
import { createBiometricService } from './session/biometric-service';
import { createProfileService } from './session/profile-service';
import { createSessionRepository } from './session/session-repository';
import { createSessionRevoker } from './session/session-revoker';
import { createSessionService } from './session/session-service';
import { createDatabase } from './storage/database';
import { createKeyValueStorage } from './storage/key-value-storage';
import { createClockService } from './sync/clock-service';
import { createQueueProcessor } from './sync/queue-processor';
import { createSyncStorage } from './sync/sync-storage';
import { createUploadHandlers } from './sync/upload-handlers';
import { createThemeService } from './theme-service';

/**
 * Builds the app's stores, clients and queue on the device `services`, and restores the stored session.
 * The result contains `services` too.
 */
export async function createRuntime(services) {
  const { apiConfig, crashReporter, createUuid, deviceClock, localDatabase, secureStorage } = services;

  /** For work that nobody awaits. A failed request is repeated on the next reconnection or foregrounding. */
  function runInBackground(promise) {
    promise.catch((error) => {
      if (!(error instanceof ApiError)) {
        crashReporter.reportError(error, { operation: 'background_task' });
      }
    });
  }

  const database = createDatabase(localDatabase);
  const keyValueStorage = createKeyValueStorage(database);
  const syncStorage = createSyncStorage(database);
  const sessionStore = createSessionStore();
  const sessionRepository = createSessionRepository({ sessionStore, keyValueStorage });
  const queryClient = createQueryClient();

  const httpClient = createHttpClient(apiConfig);
  const refreshMemberships = () => runInBackground(sessionService.refreshMemberships());
  const tokenManager = createTokenManager({
    httpClient,
    secureStorage,
    onRefreshed: refreshMemberships,
    onRefreshRejected: () => sessionService.expireSession(),
  });
  const apiClient = createApiClient({ httpClient, tokenManager, onForbidden: refreshMemberships });
  const sessionRevoker = createSessionRevoker({ httpClient, secureStorage });
  const clockService = createClockService({ syncStorage, apiClient, deviceClock, createUuid });

  const dependencies = {
    ...services,
    runInBackground,
    keyValueStorage,
    syncStorage,
    sessionStore,
    sessionRepository,
    queryClient,
    httpClient,
    tokenManager,
    apiClient,
    sessionRevoker,
    clockService,
  };
  const sessionService = createSessionService(dependencies);
  const biometricService = createBiometricService(dependencies);
  const profileService = createProfileService(dependencies);
  const themeService = createThemeService(dependencies);
  const handlersByKind = createUploadHandlers(dependencies);
  const queueProcessor = createQueueProcessor({ syncStorage, sessionStore, handlersByKind, crashReporter });

  await database.openDatabase();
  await themeService.restoreTheme();
  await sessionService.restoreSession();
  return { ...dependencies, sessionService, biometricService, profileService, themeService, queueProcessor };
}

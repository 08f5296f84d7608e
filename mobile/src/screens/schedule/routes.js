import { OnDutyScreen } from './OnDutyScreen';
import { ShiftFormScreen } from './ShiftFormScreen';

export const SCHEDULE_ROUTES = [
  { name: 'OnDuty', component: OnDutyScreen },
  { name: 'ShiftForm', component: ShiftFormScreen, permission: 'editShifts' },
];

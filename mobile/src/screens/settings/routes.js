import { MembersScreen } from './MembersScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Members', component: MembersScreen, permission: 'manageMembers' },
];

import { RegisterTagScreen } from './RegisterTagScreen';

export const NFC_TAG_ROUTES = [
  { name: 'RegisterTag', component: RegisterTagScreen, permission: 'manageNfcTags' },
];

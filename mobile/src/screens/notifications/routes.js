import { NotificationsScreen } from './NotificationsScreen';

export const NOTIFICATION_ROUTES = [{ name: 'Notifications', component: NotificationsScreen }];

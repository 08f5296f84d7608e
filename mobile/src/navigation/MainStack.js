import { createStackNavigator } from '@react-navigation/stack';
import { hasPermission } from '@dutytap/domain/permissions';
import { useMember } from '../hooks/useMember';
import { DEFECT_ROUTES } from '../screens/defects/routes';
import { HOURS_ROUTES } from '../screens/hours/routes';
import { NFC_TAG_ROUTES } from '../screens/nfc-tags/routes';
import { NOTIFICATION_ROUTES } from '../screens/notifications/routes';
import { PHOTO_ROUTES } from '../screens/photos/routes';
import { SCHEDULE_ROUTES } from '../screens/schedule/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { UploadsScreen } from '../screens/uploads/UploadsScreen';
import { PushCompanySwitch } from './PushCompanySwitch';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** Each route is `{ name, component, permission? }`. */
const ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'Uploads', component: UploadsScreen },
  ...HOURS_ROUTES,
  ...SCHEDULE_ROUTES,
  ...DEFECT_ROUTES,
  ...NFC_TAG_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...PHOTO_ROUTES,
  ...SETTINGS_ROUTES,
];

// Only the navigator's descendants can read which of its screens have unsaved input.
function renderLayout({ children }) {
  return (
    <>
      {children}
      <PushCompanySwitch />
    </>
  );
}

export function MainStack() {
  const { role } = useMember();
  // React Navigation closes an open screen when its route is removed.
  const permittedRoutes = ROUTES.filter(({ permission }) => !permission || hasPermission(role, permission));
  return (
    <Stack.Navigator layout={renderLayout} screenOptions={SCREEN_OPTIONS}>
      {permittedRoutes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

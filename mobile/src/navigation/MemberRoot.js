import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { SheetHost } from '../components/SheetHost';
import { MemberContext } from '../hooks/useMember';
import { useRuntime } from '../hooks/useRuntime';
import { MainStack } from './MainStack';
import { usePushNavigation } from './usePushNavigation';

function buildNavigationTheme({ dark, colors }) {
  const { primary, background, surface, onSurface, outlineVariant, error } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
}

/** The app for `user` in the active `company`. */
export function MemberRoot({ user, company }) {
  const { apiClient } = useRuntime();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const member = useMemo(() => {
    const scope = { userId: user.id, companyId: company.id };
    return {
      ...scope,
      user,
      company,
      role: company.role,
      timeZone: company.timezone,
      api: apiClient.createScopedApi(scope),
    };
  }, [apiClient, user, company]);
  const pushNavigationProps = usePushNavigation(member);

  return (
    <MemberContext value={member}>
      <NavigationContainer theme={navigationTheme} {...pushNavigationProps}>
        <SheetHost>
          <MainStack />
        </SheetHost>
      </NavigationContainer>
    </MemberContext>
  );
}

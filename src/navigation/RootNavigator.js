import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useIdentity } from '../hooks/useIdentity';
import { ReminderEffects } from '../screens/reminders/ReminderEffects';
import { useTheme } from '../theme';
import { PendingCodeEffect } from './PendingCodeEffect';
import { accountRoutes } from './routes/accountRoutes';
import { groupRoutes } from './routes/groupRoutes';
import { libraryRoutes } from './routes/libraryRoutes';
import { liveRoutes } from './routes/liveRoutes';
import { organiserRoutes } from './routes/organiserRoutes';
import { planRoutes } from './routes/planRoutes';
import { readerRoutes } from './routes/readerRoutes';
import { reminderRoutes } from './routes/reminderRoutes';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createNativeStackNavigator();

/** Each value holds the props of a Stack.Screen: `component`, and optionally `options`. */
const ROUTES_BY_NAME = {
  ...groupRoutes,
  ...accountRoutes,
  ...libraryRoutes,
  ...liveRoutes,
  ...organiserRoutes,
  ...planRoutes,
  ...readerRoutes,
  ...reminderRoutes,
};
const ONBOARDING_ROUTE_NAMES = ['Onboarding', 'Restore', 'Privacy', 'GroupRules'];

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function AppStack({ isOnboarded, navigationRef }) {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const routeNames = Object.keys(ROUTES_BY_NAME).filter((name) =>
    isOnboarded ? name !== 'Onboarding' : ONBOARDING_ROUTE_NAMES.includes(name),
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        {routeNames.map((name) => (
          <Stack.Screen key={name} name={name} {...ROUTES_BY_NAME[name]} />
        ))}
      </Stack.Navigator>
      {isOnboarded && isReady && (
        <>
          <PendingCodeEffect />
          <ReminderEffects />
        </>
      )}
    </NavigationContainer>
  );
}

/** The stack starts again whenever the identity changes, so no screen outlives its user. */
export function RootNavigator({ navigationRef }) {
  const { isOnboarded, userId } = useIdentity();
  useIncomingLinks();
  return (
    <AppStack
      key={isOnboarded ? userId : 'onboarding'}
      isOnboarded={isOnboarded}
      navigationRef={navigationRef}
    />
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../components/ThemeContext.js';
import { useServices } from '../hooks/useServices.js';
import { createLinking } from './linking.js';
import { navigationRef } from './navigationRef.js';
import RootNavigator from './RootNavigator.js';

export default function AppNavigation() {
  const services = useServices();
  const { colors, direction, isDark } = useTheme();
  // `links` is optional: without it the app opens on its first screen.
  const linking = useMemo(() => services.links && createLinking(services), [services]);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      direction={direction}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      onReady={services.system.hideSplashScreen}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import BackgroundTasks from './BackgroundTasks.js';
import DialogProvider from './components/DialogProvider.js';
import ErrorBoundary from './components/ErrorBoundary.js';
import { ThemeContext } from './components/ThemeContext.js';
import ToastProvider from './components/ToastProvider.js';
import { useAppTheme } from './hooks/useAppTheme.js';
import AppNavigation from './navigation/AppNavigation.js';

/** The themed root view. Its `direction` style mirrors the layout without a restart. */
export default function AppShell() {
  const theme = useAppTheme();
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView
        testID="app-root"
        style={[
          styles.root,
          { direction: theme.direction, backgroundColor: theme.colors.background },
        ]}
      >
        {/* Every screen starts with the dark gradient. */}
        <StatusBar style="light" />
        <ErrorBoundary>
          <ToastProvider>
            <DialogProvider>
              <AppNavigation />
              <BackgroundTasks />
            </DialogProvider>
          </ToastProvider>
        </ErrorBoundary>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import './i18n';
import { KeyboardAvoidingView } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHost from './src/components/organisms/ToastHost';
import ConfirmProvider from './src/context/ConfirmProvider';
import SessionProvider from './src/context/SessionProvider';
import { theme } from './src/core/theme';
import ScreenBoundary from './src/navigation/ScreenBoundary';
import SessionGate from './src/navigation/SessionGate';
import { layout } from './src/styles/layout';

export default function App() {
  return (
    <SafeAreaProvider>
      <ThemeProvider theme={theme}>
        <ConfirmProvider>
          <SessionProvider>
            <KeyboardAvoidingView behavior="padding" style={layout.page}>
              <ScreenBoundary>
                <SessionGate />
              </ScreenBoundary>
            </KeyboardAvoidingView>
          </SessionProvider>
        </ConfirmProvider>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

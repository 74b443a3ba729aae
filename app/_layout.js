import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DraftProvider } from '../contexts/DraftContext';
import { ScrapbookProvider } from '../contexts/ScrapbookContext';
import { ToastProvider } from '../contexts/ToastContext';
import { ScreenStack } from '../screens/ScreenStack';

export { ErrorScreen as ErrorBoundary } from '../screens/ErrorScreen';

// Home lies under whatever a link opens, so there is always a way back.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ScrapbookProvider>
        <DraftProvider>
          <ToastProvider>
            <ScreenStack />
          </ToastProvider>
        </DraftProvider>
      </ScrapbookProvider>
    </GestureHandlerRootView>
  );
}

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDevice } from '../contexts/DeviceContext';
import { DraftProvider } from '../contexts/DraftContext';
import { ScrapbookProvider } from '../contexts/ScrapbookContext';
import { TapGuardProvider } from '../contexts/TapGuardContext';
import { ToastProvider } from '../contexts/ToastContext';
import { ScreenStack } from '../screens/ScreenStack';

export { ErrorScreen as ErrorBoundary } from '../screens/ErrorScreen';

// Home lies under whatever a link opens, so there is always a way back.
export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  const { Host } = useDevice();

  return (
    <GestureHandlerRootView>
      <Host>
        <ScrapbookProvider>
          <DraftProvider>
            <ToastProvider>
              <TapGuardProvider>
                <ScreenStack />
              </TapGuardProvider>
            </ToastProvider>
          </DraftProvider>
        </ScrapbookProvider>
      </Host>
    </GestureHandlerRootView>
  );
}

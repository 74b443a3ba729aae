import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { Root } from './Root';
import { phone } from './services';

// The root layout hides the splash screen once the fonts and the scrapbook have loaded.
SplashScreen.preventAutoHideAsync();

function Stubbook() {
  return <Root device={phone} />;
}

registerRootComponent(Stubbook);

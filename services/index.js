import { randomUUID } from 'expo-crypto';
import { Fragment } from 'react';
import PagerView from 'react-native-pager-view';
import { confirm } from './alerts';
import { onBackButton } from './backButton';
import { brightness } from './brightness';
import { camera } from './camera';
import { copyText } from './clipboard';
import { vibrate } from './haptics';
import { keepAwake } from './keepAwake';
import { pictures } from './pictures';
import { openSettings } from './settings';
import { spareFile } from './spareFile';
import { storage } from './storage';

// Everything that the app asks of the phone. The preview and the tests hand in the same shape.
export const phone = {
  brightness,
  camera,
  confirm,
  copyText,
  // Wraps the app's screens.
  Host: Fragment,
  keepAwake,
  newId: randomUUID,
  onBackButton,
  openSettings,
  Pager: PagerView,
  pictures,
  spareFile,
  storage,
  vibrate,
};

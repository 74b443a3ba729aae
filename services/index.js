import { randomUUID } from 'expo-crypto';
import PagerView from 'react-native-pager-view';
import { confirm } from './alerts';
import { onBackButton } from './backButton';
import { brightness } from './brightness';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { files } from './files';
import { vibrate } from './haptics';
import { keepAwake } from './keepAwake';
import { reader, ReaderHost } from './reader';
import { openSettings } from './settings';
import { spareFile } from './spareFile';
import { storage } from './storage';

// Everything that the app asks of the phone. The preview and the tests hand in the same shape.
export const phone = {
  brightness,
  camera,
  clipboard,
  confirm,
  files,
  // Wraps the app's screens, for a device part that needs a view of its own.
  Host: ReaderHost,
  keepAwake,
  newId: randomUUID,
  onBackButton,
  openSettings,
  Pager: PagerView,
  reader,
  spareFile,
  storage,
  vibrate,
};

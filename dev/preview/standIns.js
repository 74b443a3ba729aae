import { randomUUID } from 'expo-crypto';
import { clipboard } from '../../services/clipboard';
import { storage } from '../../services/storage';
import { CameraStandIn, useCameraPermissions } from './CameraStandIn';
import { files } from './files';
import { PagerStandIn } from './PagerStandIn';
import { usePreview } from './previewState';
import { reader } from './reader';
import { SafeAreaStandIn } from './SafeAreaStandIn';
import { spareFile } from './spareFile';

const { getState, setState } = usePreview;

function confirm(question) {
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      setState({ alert: null });
      resolve(isConfirmed);
    }
    setState({ alert: { ...question, answer } });
  });
}

function onEscapeKey(handle) {
  const listener = ({ key }) => key === 'Escape' && handle();
  window.addEventListener('keyup', listener);
  return () => window.removeEventListener('keyup', listener);
}

// Storage, the clipboard and ids work in a browser as they are.
export const standIns = {
  brightness: {
    raise: async () => setState({ isBright: true }),
    restore: async () => setState({ isBright: false }),
  },
  camera: {
    CameraView: CameraStandIn,
    useCameraPermissions,
    hasTorch: async () => getState().camera !== 'torchless',
  },
  clipboard,
  confirm,
  files,
  Host: SafeAreaStandIn,
  keepAwake: {
    hold: async () => setState({ isAwake: true }),
    release: async () => setState({ isAwake: false }),
  },
  newId: randomUUID,
  onBackButton: onEscapeKey,
  openSettings: async () => setState({ isPanelOpen: true }),
  Pager: PagerStandIn,
  reader,
  spareFile,
  storage,
  vibrate: async () => setState(({ vibrations }) => ({ vibrations: vibrations + 1 })),
};

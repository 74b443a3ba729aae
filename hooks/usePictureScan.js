import { useState } from 'react';
import { Platform } from 'react-native';
import { CAMERA_TYPES } from '../codes/formats';
import { isSameCode, readScan } from '../codes/readScan';
import { useDevice } from '../contexts/DeviceContext';
import { useToast } from '../contexts/ToastContext';
import { TEXT } from '../locales/en';

const NO_CODE = Platform.OS === 'ios' ? TEXT.scan.noCodeOnIphone : TEXT.scan.noCode;

function isFirstOfItsKind(code, index, codes) {
  return codes.findIndex((other) => isSameCode(code, other)) === index;
}

async function readPicture(pictures, uri) {
  try {
    const events = await pictures.scan(uri, CAMERA_TYPES);
    return events.map(readScan).filter(Boolean).filter(isFirstOfItsKind);
  } finally {
    await pictures.discard(uri).catch(console.warn);
  }
}

export function usePictureScan(onCodes) {
  const { pictures } = useDevice();
  const toast = useToast();
  const [isBusy, setBusy] = useState(false);

  async function choose() {
    setBusy(true);
    try {
      const uri = await pictures.pick();
      if (!uri) return;
      const codes = await readPicture(pictures, uri);
      if (codes.length > 0) onCodes(codes);
      else toast.show(NO_CODE);
    } catch {
      toast.show(TEXT.scan.pictureFailed);
    } finally {
      setBusy(false);
    }
  }

  return { isBusy, choose };
}

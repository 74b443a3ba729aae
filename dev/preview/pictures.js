import { FORMATS } from '../../codes/formats';
import { decode } from './decode';
import { usePreview } from './previewState';

function pick() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(URL.createObjectURL(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function withNumberedType(event) {
  const format = Object.values(FORMATS).find(({ cameraType }) => cameraType === event.type);
  return { ...event, type: format.pictureType };
}

// An iPhone reads only QR codes from a picture, and Android names the formats by number.
async function scan(uri, types) {
  const { platform } = usePreview.getState();
  const events = await decode(await (await fetch(uri)).blob(), platform);
  if (platform === 'ios') return events.filter(({ type }) => type === 'qr');
  return events.filter(({ type }) => types.includes(type)).map(withNumberedType);
}

export const pictures = { pick, scan, discard: async (uri) => URL.revokeObjectURL(uri) };

import { isSameCode } from './content';
import { queueDrawing } from './drawQueue';
import { fitsDetection } from './fitsDetection';

// Has the reader read the code's own drawing back. Resolves to the fields to store with the code:
//   check  'matches' or 'differs'. Left out where nothing was proved, as for the camera's text
//   hint   what makes a QR code's next drawing quick
export async function checkRedraw(code, reader) {
  const drawing = await new Promise((onDrawn) => queueDrawing(code, { onDrawn }));
  const readBack = drawing && (await reader.run({ task: 'readDrawing', drawing }));
  if (!readBack) return {};

  const { hint } = readBack;
  if (code.isCameraText) {
    return fitsDetection(readBack.code, code) ? { hint } : { check: 'differs' };
  }
  return isSameCode(code, readBack.code) ? { check: 'matches', hint } : { check: 'differs' };
}

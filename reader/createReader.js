import { PDFiumLibrary } from '@hyzyla/pdfium';
import { prepareZXingModule } from 'zxing-wasm/reader';
import { toByteString } from '../codes/content';
import { FileError, IMPORT_LIMITS } from '../codes/importLimits';
import { loadImage, paintDrawing, pixelsOf } from './canvas';
import { decodeOwnDrawing } from './decode';
import { openPasses } from './passes';
import { openPdf } from './pdf';
import { readImage } from './readImage';

const ZIP_START = 'PK\u0003\u0004';
const PDF_MARK = '%PDF-';
const PICTURE_START = /^(\x89PNG|\xff\xd8|GIF8|RIFF)/;

export function fromBase64(base64) {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

// Returns the function that does one job, `{ task, ...details }`. `loadEngine` resolves to the
// bytes of 'zxing' or 'pdfium'. Without them, each library would fetch its own.
export function createReader(loadEngine) {
  const zxing = loadEngine('zxing').then((wasmBinary) =>
    prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true }),
  );
  let pdfium = null;
  const openFiles = new Map();

  // A file is known by its contents, since its name may say nothing, or something untrue.
  async function open(bytes) {
    const start = toByteString(bytes.subarray(0, 1024));
    if (start.startsWith(ZIP_START)) return openPasses(bytes);

    await zxing;
    if (start.includes(PDF_MARK) && !PICTURE_START.test(start)) {
      pdfium ??= await PDFiumLibrary.init({ wasmBinary: await loadEngine('pdfium') });
      return openPdf(pdfium, bytes);
    }

    const image = await loadImage(bytes).catch(() => {
      throw new FileError(PICTURE_START.test(start) || !start ? 'damaged' : 'unknownKind');
    });
    return { pageCount: 1, readPage: () => readImage(image, { mayBeTilted: true, mayCrop: true }) };
  }

  const tasks = {
    async readDrawing({ drawing }) {
      await zxing;
      return decodeOwnDrawing(pixelsOf(paintDrawing(drawing)));
    },
    async readStill({ base64, expectedFormat }) {
      await zxing;
      return readImage(await loadImage(fromBase64(base64)), { mayBeTilted: true, expectedFormat });
    },
    async openFile({ fileId, base64 }) {
      const file = await open(fromBase64(base64));
      openFiles.set(fileId, file);
      if (file.pageCount <= IMPORT_LIMITS.pages) return { pageCount: file.pageCount };

      tasks.closeFile({ fileId });
      throw new FileError('tooManyPages');
    },
    readPage: ({ fileId, index }) => openFiles.get(fileId).readPage(index),
    closeFile({ fileId }) {
      openFiles.get(fileId)?.close?.();
      openFiles.delete(fileId);
    },
  };

  return async function doJob({ task, ...details }) {
    try {
      return await tasks[task](details);
    } catch (error) {
      if (error instanceof FileError) return { refusal: error.reason };
      throw error;
    }
  };
}

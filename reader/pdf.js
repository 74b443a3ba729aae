import { FileError } from '../codes/importLimits';
import { createCanvas, MAX_CANVAS_PIXELS, release } from './canvas';
import { readImage } from './readImage';

const POINTS_PER_INCH = 72;
const PIXELS_PER_INCH = 300;

async function renderPage(pdf, index) {
  const page = pdf.getPage(index);
  try {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const largest = Math.sqrt(MAX_CANVAS_PIXELS / (originalWidth * originalHeight));
    return await page.render({ scale: Math.min(PIXELS_PER_INCH / POINTS_PER_INCH, largest) });
  } finally {
    page.close();
  }
}

async function readPdfPage(pdf, index) {
  const { data, width, height } = await renderPage(pdf, index).catch(() => {
    throw new FileError('damaged');
  });
  const context = createCanvas(width, height);
  context.putImageData(new ImageData(new Uint8ClampedArray(data.buffer), width, height), 0, 0);
  return readImage(context.canvas).finally(() => release(context));
}

export async function openPdf(pdfium, bytes) {
  const pdf = await pdfium.loadDocument(bytes).catch((error) => {
    throw new FileError(/password/i.test(error.message) ? 'password' : 'damaged');
  });
  return {
    pageCount: pdf.getPageCount(),
    readPage: (index) => readPdfPage(pdf, index),
    close: () => pdf.destroy(),
  };
}

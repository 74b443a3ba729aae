import { createCanvas, release } from './canvas';

const MAX_WIDTH = 800;
const MAX_HEIGHT = 2400;
const JPEG_QUALITY = 0.7;
// A phone's screen is not this many times as tall as it is wide.
const SCROLLING_SHAPE = 2.5;

// Of a scrolling screenshot, only the part around its codes is worth showing.
function partToShow(image, finds, mayCrop) {
  if (!mayCrop || image.height <= SCROLLING_SHAPE * image.width) {
    return { top: 0, height: image.height };
  }

  const around = image.width * 0.75;
  const top = Math.max(0, Math.min(...finds.map(({ box }) => box.top)) - around);
  const bottom = Math.max(...finds.map(({ box }) => box.top + box.height)) + around;
  return { top, height: Math.min(image.height, bottom) - top };
}

// A small copy of the image as the `picture`, and the `finds` with their boxes in fractions of it.
export function previewOf(image, finds, { mayCrop }) {
  const { width } = image;
  const { top, height } = partToShow(image, finds, mayCrop);
  const scale = Math.min(1, MAX_WIDTH / width, MAX_HEIGHT / height);

  const context = createCanvas(width * scale, height * scale);
  context.scale(scale, scale);
  context.drawImage(image, 0, -top);
  const uri = context.canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  release(context);

  const inFractions = (box) => ({
    left: box.left / width,
    top: (box.top - top) / height,
    width: box.width / width,
    height: box.height / height,
  });
  return {
    picture: { uri, width, height },
    finds: finds.map(({ code, box }) => ({ code, box: inFractions(box) })),
  };
}

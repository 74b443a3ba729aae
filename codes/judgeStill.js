import { fitsDetection } from './fitsDetection';

// The still fills the view as the preview does, and the guide is a square in the middle of both.
function isInGuide({ box }, still, view) {
  const sides = ({ width, height }) => [Math.min(width, height), Math.max(width, height)];
  const [stillShort, stillLong] = sides(still);
  const [viewShort, viewLong] = sides(view);
  const reach = view.guideSize / 2 / Math.max(viewShort / stillShort, viewLong / stillLong);

  return (
    Math.abs(box.left + box.width / 2 - 0.5) * still.width <= reach &&
    Math.abs(box.top + box.height / 2 - 0.5) * still.height <= reach
  );
}

// Decides which code the owner meant, from what the camera `detected` (if anything) and the `page`
// that the reader made of the still (if it could). The result has:
//   code       the likeliest, which is the camera's text when the still did not show that code
//   isSwapped  whether the guide picked a code other than the detected one
//   choices    a page to choose from, when it is unclear
export function judgeStill(detected, page, view) {
  const cameraCode = detected && { ...detected, isCameraText: true };
  const finds = page?.finds ?? [];
  if (finds.length === 0) return { code: cameraCode };

  const matches = detected ? finds.filter(({ code }) => fitsDetection(code, detected)) : finds;
  if (matches.length === 0) {
    return { code: cameraCode, choices: { ...page, finds: [{ code: cameraCode }, ...finds] } };
  }

  const meant =
    finds.length === 1 ? finds : finds.filter((find) => isInGuide(find, page.picture, view));
  if (meant.length === 1) return { code: meant[0].code, isSwapped: !matches.includes(meant[0]) };
  return { code: matches.length === 1 ? matches[0].code : cameraCode, choices: page };
}

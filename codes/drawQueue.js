import { drawCode } from './drawCode';

// Encoding blocks the JavaScript thread. A frame between two codes lets a tap through.
const PAUSE_MS = 16;

let waiting = [];
let timer = null;

function drawNext() {
  const { code, onDrawn } = waiting.shift();
  const drawing = drawCode(code);
  restartTimer();
  onDrawn?.(drawing);
}

function restartTimer() {
  clearTimeout(timer);
  if (waiting.length > 0) timer = setTimeout(drawNext, PAUSE_MS);
}

// Draws codes one at a time, after the screen has appeared. Returns a function that cancels.
export function queueDrawing(code, { isUrgent, onDrawn } = {}) {
  const job = { code, onDrawn };
  waiting = isUrgent ? [job, ...waiting] : [...waiting, job];
  restartTimer();

  return () => {
    waiting = waiting.filter((other) => other !== job);
    restartTimer();
  };
}

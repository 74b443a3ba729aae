import { hasRightCheckDigit } from './checkDigit';
import { isSameCode } from './content';

const DEBOUNCE_MS = 1500;
const CODES_IN_VIEW = 6;

const isValidItf14 = (digits) => digits.length === 14 && hasRightCheckDigit(digits);

// Without a check digit, a partial view of the bars reads as another, shorter code.
function needsSecondRead({ format, payload }) {
  return format === 'code39' || (format === 'itf14' && !isValidItf14(payload));
}

// The camera reports a code on every frame. The gate lets one read through, then stays shut
// until it is reopened.
export function createReadGate() {
  let isOpen = true;
  // Several such codes may be in view, and the camera reports them in turn.
  let seenOnce = [];
  let accepted = null;
  let acceptedAt = -Infinity;
  let reopenedAt = -Infinity;

  return {
    accept(code, now) {
      // The last code is often still in view when its result closes, so its wait starts then.
      const waitingSince = isSameCode(code, accepted) ? reopenedAt : acceptedAt;
      if (!isOpen || now - waitingSince < DEBOUNCE_MS) return false;

      if (needsSecondRead(code) && !seenOnce.some((seen) => isSameCode(code, seen))) {
        seenOnce = [code, ...seenOnce].slice(0, CODES_IN_VIEW);
        return false;
      }

      isOpen = false;
      seenOnce = [];
      accepted = code;
      acceptedAt = now;
      return true;
    },

    reopen(now) {
      isOpen = true;
      reopenedAt = now;
    },
  };
}

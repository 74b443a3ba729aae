import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent } from 'react';
import { isBinary, readableText } from '../../codes/payload';
import { useToast } from '../../contexts/ToastContext';
import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';

const LONGEST_SILENCE_MS = 1000;

// Quick Scan copies the camera's text at once. The `reading` of the still may then show that it
// was mangled, or only the start of binary data, so "Copied" waits a moment for that.
export function useQuickCopy({ code, reading, isWanted }) {
  const { copyCode, copyCodeQuietly, report } = useCopy();
  const toast = useToast();

  const copy = useEffectEvent(async (signal) => {
    const isCopied = !isBinary(code) && (await copyCodeQuietly(code));
    const changesText = (sighting) =>
      sighting && readableText(sighting.code) !== readableText(code);

    const early = await pTimeout(reading, { milliseconds: LONGEST_SILENCE_MS, message: false });
    if (!signal.aborted && !isBinary(code) && !changesText(early)) report(isCopied);

    const sighting = await reading;
    if (signal.aborted || !changesText(sighting)) return;
    if (!isBinary(sighting.code)) copyCode(sighting.code);
    else if (isCopied) toast.show(TEXT.scan.onlyTheStart);
  });

  useEffect(() => {
    if (!isWanted) return;
    const leaving = new AbortController();
    copy(leaving.signal);
    return () => leaving.abort();
  }, [isWanted]);
}

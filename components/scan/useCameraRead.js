import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { judgeStill } from '../../codes/judgeStill';
import { useDevice } from '../../contexts/DeviceContext';
import { useToast } from '../../contexts/ToastContext';
import { useHasLasted, useTimeout } from '../../hooks/useTimeout';
import { TEXT } from '../../locales/en';
import { GUIDE_SIZE } from './FramingGuide';
import { useStill } from './useStill';

// Time to see the frozen picture, and for the camera to stop: until then iOS gives no haptics.
const FREEZE_MS = 300;
// After a detection there is the camera's text to fall back on, so the still gets little time.
const AFTER_DETECTION = { takingMs: 1800, totalMs: 2500 };
const CLOSER_LOOK = { takingMs: 4000, totalMs: 15_000 };

// One read, from a detection or a closer look to the `judgeStill` result that `onRead` gets.
// Its `stage` is 'looking', then 'busy' with a still, then 'frozen'.
export function useCameraRead({ cameraRef, onDetect, onRead }) {
  const { vibrate } = useDevice();
  const toast = useToast();
  const takeStill = useStill(cameraRef);
  const view = { ...useSafeAreaFrame(), guideSize: GUIDE_SIZE };
  const [stage, setStage] = useState('looking');
  const [sighting, setSighting] = useState(null);
  const [miss, setMiss] = useState(null);

  // As timers of this component, none of these fires once the owner has left.
  useTimeout(() => vibrate().catch(console.warn), stage === 'frozen' ? FREEZE_MS : null);
  const hasBeenSeenFrozen = useHasLasted(stage === 'frozen', FREEZE_MS);
  useTimeout(() => onRead(sighting), sighting && hasBeenSeenFrozen ? 0 : null);
  useTimeout(() => toast.show(miss), miss ? 0 : null);

  function readDetected(code) {
    setStage('busy');
    const { taken, page } = takeStill({ ...AFTER_DETECTION, expectedFormat: code.format });
    const judged = page.then((found) => judgeStill(code, found, view));
    taken.then(() => setStage('frozen'));
    judged.then(setSighting);
    onDetect(code, judged);
  }

  async function lookCloser() {
    setStage('busy');
    setMiss(null);
    const page = await takeStill(CLOSER_LOOK).page;
    const hasCode = page?.finds.length > 0;
    setStage(hasCode ? 'frozen' : 'looking');
    if (hasCode) setSighting(judgeStill(null, page, view));
    else setMiss(explainMiss(page));
  }

  return { stage, readDetected, lookCloser };
}

function explainMiss(page) {
  if (!page) return TEXT.scan.closerFailed;
  const formats = page.unlistedFormats;
  return formats.length > 0 ? TEXT.importing.failures.unlisted({ formats }) : TEXT.scan.noCode;
}

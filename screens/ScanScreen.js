import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { whyUnsavable } from '../codes/payload';
import { createReadGate } from '../codes/readGate';
import { Screen } from '../components/frame/Screen';
import { ChooseCodeSheet } from '../components/scan/ChooseCodeSheet';
import { NoCamera } from '../components/scan/NoCamera';
import { ResultSheet } from '../components/scan/ResultSheet';
import { ScanControls } from '../components/scan/ScanControls';
import { ScanHint } from '../components/scan/ScanHint';
import { useCameraAccess } from '../components/scan/useCameraAccess';
import { useTorch } from '../components/scan/useTorch';
import { Viewfinder } from '../components/scan/Viewfinder';
import { CAMERA } from '../constants/colors';
import { useCopy } from '../hooks/useCopy';
import { useOpenSave } from '../hooks/useDraft';
import { useIsOnShow } from '../hooks/useIsOnShow';
import { useOverlay } from '../hooks/useOverlay';
import { usePictureScan } from '../hooks/usePictureScan';
import { TEXT } from '../locales/en';

export function QuickScanScreen() {
  return <ScanScreen isQuick />;
}

export function ScanScreen({ isQuick }) {
  const { categoryId } = useLocalSearchParams();
  const router = useRouter();
  const access = useCameraAccess();
  const isOnShow = useIsOnShow();
  const torch = useTorch();
  const copy = useCopy();
  const openSave = useOpenSave();
  const [gate] = useState(createReadGate);
  const [hasFailed, setFailed] = useState(false);
  // Closing a sheet starts a new round, and with it a new viewfinder.
  const [round, setRound] = useState(0);
  const overlay = useOverlay();
  const [wasOpen, setWasOpen] = useState(false);
  if (wasOpen !== overlay.isOpen) {
    setWasOpen(overlay.isOpen);
    if (wasOpen) setRound(round + 1);
  }

  function takeCode(code) {
    const onSave = () => openSave({ ...code, source: 'scanned', categoryId });
    if (isQuick) copy(code);
    if (isQuick || whyUnsavable(code))
      overlay.open(ResultSheet, { code, onSave, onDone: () => router.back() });
    else onSave();
  }

  const picture = usePictureScan((codes) => {
    if (codes.length === 1) takeCode(codes[0]);
    else overlay.open(ChooseCodeSheet, { codes, onChoose: takeCode });
  });

  const hasCamera = access === 'granted' && !hasFailed;
  const viewfinder = hasCamera && isOnShow && !picture.isBusy && (
    <Viewfinder
      key={round}
      gate={gate}
      isPaused={overlay.isOpen}
      isTorchOn={torch.isOn}
      onRead={takeCode}
      onFailure={() => setFailed(true)}
    />
  );

  return (
    <Screen
      palette={CAMERA}
      backdrop={viewfinder}
      header={
        <ScanControls picture={picture} torch={torch} showsTorch={hasCamera && torch.exists} />
      }
      footer={hasCamera && <ScanHint text={isQuick ? TEXT.scan.quickHint : TEXT.scan.saveHint} />}
      overlay={overlay}
    >
      {(access === 'denied' || hasFailed) && (
        <NoCamera isDenied={access === 'denied'} onRetry={() => setFailed(false)} />
      )}
    </Screen>
  );
}

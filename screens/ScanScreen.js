import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyUnsavable } from '../codes/payload';
import { createReadGate } from '../codes/readGate';
import { Screen } from '../components/frame/Screen';
import { ChooseCodeSheet } from '../components/importing/ChooseCodeSheet';
import { ImportSheet } from '../components/importing/ImportSheet';
import { NoCamera } from '../components/scan/NoCamera';
import { ResultSheet } from '../components/scan/ResultSheet';
import { ScanControls } from '../components/scan/ScanControls';
import { useCameraAccess } from '../components/scan/useCameraAccess';
import { useTorch } from '../components/scan/useTorch';
import { Viewfinder } from '../components/scan/Viewfinder';
import { CAMERA } from '../constants/colors';
import { useAddingFlow } from '../hooks/useAddingFlow';
import { useIsOnShow } from '../hooks/useIsOnShow';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';

export function QuickScanScreen() {
  return <ScanScreen isQuick />;
}

export function ScanScreen({ isQuick = false }) {
  const destination = useLocalSearchParams();
  const router = useRouter();
  const flow = useAddingFlow(destination);
  const access = useCameraAccess();
  const isOnShow = useIsOnShow();
  const torch = useTorch();
  const overlay = useOverlay();
  const [gate] = useState(createReadGate);
  const [hasFailed, setFailed] = useState(false);
  const takesOneCode = isQuick || Boolean(destination.replaceId);

  const askToChoose = (page) => overlay.open(ChooseCodeSheet, { pages: [page], onChoose: take });

  function showResult(code, reading) {
    overlay.open(ResultSheet, {
      code,
      reading,
      copies: isQuick,
      onSave: flow.save,
      onChoose: askToChoose,
      onDone: () => router.back(),
    });
  }

  function take(find) {
    if (isQuick || whyUnsavable(find.code)) showResult(find.code, Promise.resolve(find));
    else flow.save({ ...find, isFromCamera: true });
  }

  function onRead(sighting) {
    // Quick Scan's sheet is already up, or the owner has turned to a picture instead.
    if (overlay.isOpen) return;
    if (!sighting.choices) take(sighting);
    else if (takesOneCode) askToChoose(sighting.choices);
    else flow.review({ pages: [sighting.choices], failures: [] });
  }

  function choosePictures() {
    overlay.open(ImportSheet, {
      source: 'pictures',
      destination,
      onChoose: takesOneCode ? take : undefined,
    });
  }

  const hasCamera = access === 'granted' && !hasFailed;
  const viewfinder = hasCamera && isOnShow && (
    <Viewfinder
      // Closing a sheet starts a new read.
      key={overlay.timesClosed}
      gate={gate}
      hint={isQuick ? TEXT.scan.quickHint : TEXT.scan.saveHint}
      isPaused={overlay.isOpen}
      isTorchOn={torch.isOn}
      onDetect={(code, reading) => isQuick && showResult(code, reading)}
      onRead={onRead}
      onFailure={() => setFailed(true)}
    />
  );

  return (
    <Screen
      palette={CAMERA}
      backdrop={viewfinder}
      header={
        <ScanControls
          torch={hasCamera && torch.exists ? torch : null}
          onPictures={choosePictures}
        />
      }
      footer={hasCamera && <View style={styles.roomForTheHint} />}
      overlay={overlay}
    >
      {(access === 'denied' || hasFailed) && (
        <NoCamera isDenied={access === 'denied'} onRetry={() => setFailed(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps a toast above the viewfinder's hint and button.
  roomForTheHint: { height: 104, pointerEvents: 'none' },
});

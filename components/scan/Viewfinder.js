import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_TYPES } from '../../codes/formats';
import { readScan } from '../../codes/readScan';
import { useDevice } from '../../contexts/DeviceContext';
import { useHasLasted, useTimeout } from '../../hooks/useTimeout';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { FramingGuide } from './FramingGuide';
import { ScanHint } from './ScanHint';
import { useCameraRead } from './useCameraRead';
import { STILL_SIZE } from './useStill';

const SCANNER_SETTINGS = { barcodeTypes: CAMERA_TYPES };
// Tearing down one Android camera also unbinds another that mounts in the same commit.
const MOUNT_DELAY_MS = 30;
// Android reports no error for a camera that is busy.
const START_LIMIT_MS = 5000;
const CLOSER_LOOK_AFTER_MS = 3000;

// Runs the camera for one read. To read again, mount a new one.
export function Viewfinder({ gate, hint, isPaused, isTorchOn, onDetect, onRead, onFailure }) {
  const { CameraView } = useDevice().camera;
  const cameraRef = useRef(null);
  const { stage, readDetected, lookCloser } = useCameraRead({ cameraRef, onDetect, onRead });
  const isMounted = useHasLasted(true, MOUNT_DELAY_MS);
  const [isReady, setReady] = useState(false);
  const offersCloserLook = useHasLasted(isReady, CLOSER_LOOK_AFTER_MS);
  // A still needs the camera running, even if a sheet is already up.
  const isFrozen = stage === 'frozen' || (isPaused && stage === 'looking');

  useEffect(() => gate.reopen(Date.now()), [gate]);
  useTimeout(onFailure, isReady || isFrozen ? null : START_LIMIT_MS);

  // `active` stops only the iOS camera, and `pausePreview` only the Android one.
  useEffect(() => {
    if (isFrozen && isReady) cameraRef.current.pausePreview().catch(console.warn);
  }, [isFrozen, isReady]);

  // This stays attached while frozen, because taking it away restarts Android's camera.
  function onBarcodeScanned(event) {
    const code = stage === 'looking' && !isPaused && readScan(event);
    if (code && gate.accept(code, Date.now())) readDetected(code);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {isMounted && (
        <CameraView
          ref={cameraRef}
          active={!isFrozen}
          animateShutter={false}
          pictureSize={STILL_SIZE}
          // On iOS a torch that is on before the camera is ready stays dark.
          enableTorch={isTorchOn && isReady && !isFrozen}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={onBarcodeScanned}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <FramingGuide isLocked={isFrozen || stage === 'busy'} />
      {!isPaused && (
        <ScanHint text={stage === 'looking' ? hint : TEXT.scan.reading}>
          {offersCloserLook && stage === 'looking' && (
            <Button icon="search-outline" title={TEXT.scan.closerLook} onPress={lookCloser} />
          )}
        </ScanHint>
      )}
    </View>
  );
}

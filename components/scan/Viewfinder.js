import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_TYPES } from '../../codes/formats';
import { readScan } from '../../codes/readScan';
import { useDevice } from '../../contexts/DeviceContext';
import { useHasLasted, useTimeout } from '../../hooks/useTimeout';
import { FramingGuide } from './FramingGuide';

const SCANNER_SETTINGS = { barcodeTypes: CAMERA_TYPES };
// Time to see the frozen picture, and for the camera to stop: until then iOS gives no haptics.
const FREEZE_MS = 300;
// Tearing down one Android camera also unbinds another that mounts in the same commit.
const MOUNT_DELAY_MS = 30;
// Android reports no error for a camera that is busy.
const START_LIMIT_MS = 5000;

// Runs the camera for one read. To read again, mount a new one.
export function Viewfinder({ gate, isPaused, isTorchOn, onRead, onFailure }) {
  const { camera, vibrate } = useDevice();
  const cameraRef = useRef(null);
  const isMounted = useHasLasted(true, MOUNT_DELAY_MS);
  const [isReady, setReady] = useState(false);
  const [read, setRead] = useState(null);
  const isFrozen = isPaused || read !== null;

  const report = useEffectEvent(() => {
    vibrate().catch(console.warn);
    onRead(read);
  });

  useEffect(() => gate.reopen(Date.now()), [gate]);

  useTimeout(onFailure, isReady || isFrozen ? null : START_LIMIT_MS);

  // `active` stops only the iOS camera, and `pausePreview` only the Android one.
  useEffect(() => {
    if (isFrozen && isReady) cameraRef.current.pausePreview().catch(console.warn);
  }, [isFrozen, isReady]);

  useEffect(() => {
    if (!read) return;
    const timer = setTimeout(() => report(), FREEZE_MS);
    return () => clearTimeout(timer);
  }, [read]);

  // This stays attached while frozen, because taking it away restarts Android's camera.
  function onBarcodeScanned(event) {
    const code = readScan(event);
    if (code && !isPaused && gate.accept(code, Date.now())) setRead(code);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {isMounted && (
        <camera.CameraView
          ref={cameraRef}
          active={!isFrozen}
          // On iOS a torch that is on before the camera is ready stays dark.
          enableTorch={isTorchOn && isReady && !isFrozen}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={onBarcodeScanned}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
      <FramingGuide isLocked={isFrozen} />
    </View>
  );
}

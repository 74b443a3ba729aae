import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useQuietChange } from '../../hooks/useChange';
import { rememberTorch } from '../../store/changes/appState';

export function useTorch() {
  const { camera } = useDevice();
  const remember = useQuietChange();
  const torchLastOn = useScrapbook(({ appState }) => appState.torchLastOn);
  const [exists, setExists] = useState(false);
  // The light follows the tap, whether or not the choice can be stored.
  const [isWanted, setWanted] = useState(torchLastOn);

  useEffect(() => {
    camera.hasTorch().then(setExists);
  }, [camera]);

  function toggle() {
    setWanted(!isWanted);
    remember(rememberTorch, { torchLastOn: !isWanted });
  }

  return { exists, isOn: exists && isWanted, toggle };
}

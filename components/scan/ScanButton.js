import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';

export function ScanButton({ destination, kind }) {
  const flow = useAddingFlow(destination);
  return <Button kind={kind} icon="camera-outline" title={TEXT.actions.scan} onPress={flow.scan} />;
}

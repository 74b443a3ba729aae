import { useLocalSearchParams, useRouter } from 'expo-router';
import { useDevice } from '../../contexts/DeviceContext';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { EmptyState } from '../basics/EmptyState';

// The camera is denied, or else it failed to start.
export function NoCamera({ isDenied, onRetry }) {
  const { openSettings } = useDevice();
  const router = useRouter();
  const params = useLocalSearchParams();

  return (
    <EmptyState
      icon="camera-outline"
      title={isDenied ? TEXT.scan.denied : TEXT.scan.failed}
      hint={isDenied ? TEXT.scan.deniedHint : TEXT.scan.failedHint}
    >
      {isDenied ? (
        <Button title={TEXT.scan.openSettings} onPress={() => openSettings()} />
      ) : (
        <Button title={TEXT.actions.retry} onPress={onRetry} />
      )}
      <Button
        kind="plain"
        title={TEXT.generate.title}
        onPress={() => router.replace({ pathname: '/generate', params })}
      />
    </EmptyState>
  );
}

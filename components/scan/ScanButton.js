import { useRouter } from 'expo-router';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';

// Starts Scan & Save. With a `categoryId`, the Save screen offers that category first.
export function ScanButton({ categoryId, kind }) {
  const router = useRouter();
  return (
    <Button
      kind={kind}
      icon="camera-outline"
      title={TEXT.actions.scan}
      onPress={() => router.navigate({ pathname: '/scan', params: { categoryId } })}
    />
  );
}

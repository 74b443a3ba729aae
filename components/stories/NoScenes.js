import { useRouter } from 'expo-router';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { EmptyState } from '../basics/EmptyState';

export function NoScenes({ storyId }) {
  const router = useRouter();
  return (
    <EmptyState icon="map-outline" title={TEXT.stories.empty} hint={TEXT.stories.emptyHint}>
      <Button
        icon="add"
        title={TEXT.scene.add}
        onPress={() => router.navigate(`/story/${storyId}/add-scenes`)}
      />
    </EmptyState>
  );
}

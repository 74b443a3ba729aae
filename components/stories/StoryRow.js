import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useIsOnShow } from '../../hooks/useIsOnShow';
import { TEXT } from '../../locales/en';
import { sceneToOpen } from '../../store/bookmarks';
import { findCode, scenesIn } from '../../store/selectors';
import { IconTile } from '../basics/IconTile';
import { Row } from '../lists/Row';

export function StoryRow({ story, ...props }) {
  // A bookmark can run out while this is out of sight, so it renders again on coming back.
  useIsOnShow();
  const scenes = useScrapbook(scenesIn, story.id);
  const scene = useScrapbook(sceneToOpen, story.id);
  const code = useScrapbook(findCode, scene?.codeId);
  const bookmark = scene?.sortIndex > 0 && TEXT.stories.bookmark(scene.sortIndex + 1, code.title);

  return (
    <Row
      title={story.name}
      detail={TEXT.joined(TEXT.scenes(scenes.length), bookmark)}
      leading={<IconTile icon="map-outline" />}
      {...props}
    />
  );
}

import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { scenesIn } from '../../store/selectors';
import { IconTile } from '../basics/IconTile';
import { Row } from '../lists/Row';

export function StoryRow({ story, ...props }) {
  const scenes = useScrapbook(scenesIn, story.id);
  return (
    <Row
      title={story.name}
      detail={TEXT.scenes(scenes.length)}
      leading={<IconTile icon="map-outline" />}
      {...props}
    />
  );
}

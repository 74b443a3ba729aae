export { StoryPlayerScreen as default } from '../../../screens/StoryPlayerScreen';

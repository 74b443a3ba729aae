export { EditStoriesScreen as default } from '../screens/EditStoriesScreen';

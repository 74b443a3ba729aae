export { StoryEditorScreen as default } from '../../../screens/StoryEditorScreen';

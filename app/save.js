export { SaveScreen as default } from '../screens/SaveScreen';

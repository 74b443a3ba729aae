export { NoticesScreen as default } from '../screens/NoticesScreen';

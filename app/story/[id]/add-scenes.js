export { AddScenesScreen as default } from '../../../screens/AddScenesScreen';

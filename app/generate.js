export { GenerateScreen as default } from '../screens/GenerateScreen';

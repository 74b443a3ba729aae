export { CodeViewerScreen as default } from '../../screens/CodeViewerScreen';

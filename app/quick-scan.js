export { QuickScanScreen as default } from '../screens/ScanScreen';

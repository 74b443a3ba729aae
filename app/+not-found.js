export { GoHome as default } from '../components/frame/GoHome';

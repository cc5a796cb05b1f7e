export { DisplayScreen as default } from '../../features/account/DisplayScreen';

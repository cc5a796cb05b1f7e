export { GiftsPage as default } from '../../../features/gifts/GiftsPage';

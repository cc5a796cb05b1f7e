export { DirectoryScreen as default } from '../features/facilities/DirectoryScreen';

export { VideoScreen as default } from '../../features/library/VideoScreen';

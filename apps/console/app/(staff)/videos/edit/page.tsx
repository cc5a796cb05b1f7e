export { VideoEditorPage as default } from '../../../../features/videos/VideoEditorPage';

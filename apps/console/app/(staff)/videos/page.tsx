import { LibraryPage } from '../../../features/content/LibraryPage';

export default function VideosPage() {
  return <LibraryPage kind="videos" />;
}

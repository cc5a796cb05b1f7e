import { LibraryPage } from '../../../features/content/LibraryPage';

export default function ArticlesPage() {
  return <LibraryPage kind="articles" />;
}

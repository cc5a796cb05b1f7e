import { LibraryPage } from '../../../features/content/LibraryPage';

export default function EncyclopediaPage() {
  return <LibraryPage kind="encyclopedia" />;
}

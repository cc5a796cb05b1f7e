import { useTranslation } from 'react-i18next';
import type { ServerList } from '../../lib/server-list';
import { Button } from '../ui/Button';

export function Pagination<Item>({ list }: { list: ServerList<Item> }) {
  const { t } = useTranslation();
  const { pageNumber, goToPreviousPage, goToNextPage } = list;
  if (!goToPreviousPage && !goToNextPage) return null;

  function changePage(goToPage: (() => void) | undefined) {
    goToPage?.();
    window.scrollTo({ top: 0 });
  }

  return (
    <nav aria-label={t('table.paging')} className="flex items-center gap-2 border-t px-4 py-3">
      <span aria-live="polite" className="grow text-subtle">
        {t('table.page', { page: pageNumber })}
      </span>
      <Button
        variant="secondary"
        size="small"
        disabled={!goToPreviousPage}
        onClick={() => changePage(goToPreviousPage)}
      >
        {t('table.previous')}
      </Button>
      <Button
        variant="secondary"
        size="small"
        disabled={!goToNextPage}
        onClick={() => changePage(goToNextPage)}
      >
        {t('table.next')}
      </Button>
    </nav>
  );
}

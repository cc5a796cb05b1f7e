import { ArrowLeft, ChevronDown, ChevronUp } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/ui/Button';

interface QueueNavigationProps {
  previousId: string | undefined;
  nextId: string | undefined;
  selectItem: (id: string | undefined) => void;
}

/** Moves through a queue with Alt and an arrow key, or with buttons where the list is hidden. */
export function QueueNavigation({ previousId, nextId, selectItem }: QueueNavigationProps) {
  const { t } = useTranslation(['inbox', 'common']);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      // Alt+ArrowDown opens a focused select.
      if (
        !event.altKey ||
        event.shiftKey ||
        event.isComposing ||
        event.target instanceof HTMLSelectElement
      )
        return;
      if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
      event.preventDefault();
      const id = event.key === 'ArrowDown' ? nextId : previousId;
      if (id) selectItem(id);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [previousId, nextId, selectItem]);

  return (
    <div className="-mx-2 -my-2 flex items-center md:hidden">
      <Button
        variant="ghost"
        size="small"
        icon={ArrowLeft}
        className="mr-auto"
        onClick={() => selectItem(undefined)}
      >
        {t('queue.back')}
      </Button>
      <IconButton
        icon={ChevronUp}
        label={t('common:table.previous')}
        disabled={!previousId}
        onClick={() => selectItem(previousId)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('common:table.next')}
        disabled={!nextId}
        onClick={() => selectItem(nextId)}
      />
    </div>
  );
}

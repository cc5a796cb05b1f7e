import type { ContentListItem } from '@salpim/contract/library-staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pagination } from '../../components/table/Pagination';
import { SearchInput } from '../../components/table/SearchInput';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Checkbox } from '../../components/ui/Checkbox';
import { Dialog } from '../../components/ui/Dialog';
import { QueryView } from '../../components/ui/QueryView';
import { useServerList } from '../../lib/server-list';
import { CONTENT_ENDPOINTS } from '../content/kinds';

const PAGE_SIZE = 6;

export type RelatedKind = 'articles' | 'videos';

interface RelatedItemsDialogProps {
  kind: RelatedKind;
  selectedItems: ContentListItem[];
  onToggle: (item: ContentListItem, isSelected: boolean) => void;
  onClose: () => void;
}

export function RelatedItemsDialog({
  kind,
  selectedItems,
  onToggle,
  onClose,
}: RelatedItemsDialogProps) {
  const { t } = useTranslation(['content', 'common']);
  const [q, setSearchText] = useState<string>();
  const list = useServerList(CONTENT_ENDPOINTS[kind].list, { query: { q, limit: PAGE_SIZE } });

  return (
    <Dialog title={t(`related.${kind}.title`)} description={t('related.hint')} onClose={onClose}>
      <SearchInput label={t(`kinds.${kind}.search`)} value={q} onChange={setSearchText} />
      <div className="min-h-72">
        <QueryView query={list.query}>
          {({ items }) => (
            <ul className="divide-y">
              {items.map((item) => (
                <li key={item.id} className="flex items-center justify-between gap-2 md:py-2.5">
                  <Checkbox
                    label={item.title}
                    checked={selectedItems.some(({ id }) => id === item.id)}
                    onChange={(isSelected) => onToggle(item, isSelected)}
                  />
                  {item.status === 'draft' && <Badge>{t('statuses.draft')}</Badge>}
                </li>
              ))}
              {items.length === 0 && (
                <li className="py-10 text-center text-subtle">
                  {t(q ? 'common:table.noMatches' : `kinds.${kind}.empty`)}
                </li>
              )}
            </ul>
          )}
        </QueryView>
        <Pagination list={list} />
      </div>
      <Button onClick={onClose}>{t('related.done')}</Button>
    </Dialog>
  );
}

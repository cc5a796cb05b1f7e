import type { ContentListItem } from '@salpim/contract/library-staff';
import { Plus, X } from 'lucide-react';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/form/Field';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import type { DiseaseValues } from './disease-values';
import { RelatedItemsDialog, type RelatedKind } from './RelatedItemsDialog';

// The contract validates the ids, so errors arrive under its field names.
const FIELD_NAMES = {
  articles: { name: 'relatedArticles', errorName: 'relatedArticleIds' },
  videos: { name: 'relatedVideos', errorName: 'relatedVideoIds' },
} as const;

export function RelatedItemsField({ kind }: { kind: RelatedKind }) {
  const { t } = useTranslation('content');
  const { name, errorName } = FIELD_NAMES[kind];
  const { getFieldState, formState, clearErrors } = useFormContext();
  const {
    field: { value: items, onChange },
  } = useController<DiseaseValues, typeof name>({ name });
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function toggleItem(item: ContentListItem, isSelected: boolean) {
    onChange(isSelected ? [...items, item] : items.filter(({ id }) => id !== item.id));
    clearErrors(errorName);
  }

  return (
    <div role="group" aria-label={t(`related.${kind}.title`)} className="flex flex-col gap-1.5">
      <div className="flex items-center justify-between gap-2">
        <span className="font-semibold">{t(`related.${kind}.title`)}</span>
        <Button variant="tinted" size="small" icon={Plus} onClick={() => setIsDialogOpen(true)}>
          {t(`related.${kind}.add`)}
        </Button>
      </div>
      {items.map((item) => (
        <div key={item.id} className="flex items-center gap-2 rounded-xl bg-canvas pl-3">
          <span className="min-w-0 grow py-1">{item.title}</span>
          {item.status === 'draft' && <Badge>{t('statuses.draft')}</Badge>}
          <IconButton
            icon={X}
            label={t('related.remove', { title: item.title })}
            onClick={() => toggleItem(item, false)}
          />
        </div>
      ))}
      <FieldError message={getFieldState(errorName, formState).error?.message} />
      {isDialogOpen && (
        <RelatedItemsDialog
          kind={kind}
          selectedItems={items}
          onToggle={toggleItem}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </div>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui/Badge';
import { isItemReviewed, type ContentItem } from './kinds';

export function StateBadges({ item }: { item: ContentItem }) {
  const { t } = useTranslation('content');
  const isReviewed = isItemReviewed(item);
  return (
    <div className="flex flex-wrap gap-1.5">
      <Badge tone={item.status === 'published' ? 'mint' : 'neutral'}>
        {t(`statuses.${item.status}`)}
      </Badge>
      {isReviewed && <Badge tone="sky">{t('reviewed')}</Badge>}
      {!isReviewed && item.isModelWritten && <Badge tone="amber">{t('modelWritten')}</Badge>}
    </div>
  );
}

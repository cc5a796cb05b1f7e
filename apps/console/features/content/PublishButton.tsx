import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ui/ActionButton';
import { callApi } from '../../lib/api';
import { CONTENT_ENDPOINTS, isItemReviewed, type ContentItem, type ContentKind } from './kinds';

interface PublishButtonProps {
  kind: ContentKind;
  label: string;
  items: ContentItem[];
}

/** Publishes all of `items`, or none if any has changed. */
export function PublishButton({ kind, label, items }: PublishButtonProps) {
  const { t } = useTranslation('content');
  const count = items.length;
  const unreviewedCount = items.filter(
    (item) => item.isModelWritten && !isItemReviewed(item),
  ).length;
  const body = { items: items.map(({ id, version }) => ({ id, version })) };
  return (
    <ActionButton
      variant="primary"
      label={label}
      disabled={count === 0}
      submit={() => callApi(CONTENT_ENDPOINTS[kind].publishMany, { body })}
      successMessage={t('bulk.published', { count })}
      confirmation={{
        title: t('bulk.title', { count }),
        message:
          unreviewedCount > 0
            ? t('bulk.unreviewed', { count: unreviewedCount })
            : t('bulk.message'),
      }}
    />
  );
}

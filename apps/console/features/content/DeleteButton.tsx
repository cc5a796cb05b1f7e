import { useRouter } from 'next/navigation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ui/ActionButton';
import { callApi } from '../../lib/api';
import { removeDraft } from '../../lib/drafts';
import type { EditorValues } from './form-values';
import { CONTENT_ENDPOINTS, type ContentItem, type ContentKind } from './kinds';

interface DeleteButtonProps {
  kind: ContentKind;
  item: ContentItem;
  draftKey: string;
}

export function DeleteButton({ kind, item, draftKey }: DeleteButtonProps) {
  const { t } = useTranslation(['content', 'common']);
  const router = useRouter();
  // The version on screen: a refetched `item` may hold changes that this editor has not seen.
  const version = useWatch<EditorValues, 'version'>({ name: 'version' });

  async function deleteItem() {
    await callApi(CONTENT_ENDPOINTS[kind].delete, { params: { id: item.id }, query: { version } });
    removeDraft(draftKey);
    router.replace(`/${kind}/`);
  }

  return (
    <ActionButton
      variant="dangerGhost"
      size="regular"
      className="mr-auto"
      label={t('common:delete')}
      submit={deleteItem}
      successMessage={t('editor.deleted')}
      confirmation={{
        title: t(`kinds.${kind}.deleteTitle`),
        message: t('editor.deleteMessage'),
        isDestructive: true,
      }}
    />
  );
}

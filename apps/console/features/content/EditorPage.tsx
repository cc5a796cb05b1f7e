import { skipToken, useQuery } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ButtonLink } from '../../components/ui/Button';
import { PageHeader } from '../../components/ui/PageHeader';
import { QueryView } from '../../components/ui/QueryView';
import { API_QUERY_FILTER, queryClient } from '../../lib/queries';
import { useTextParam } from '../../lib/search-params';
import type { EditorDefinition } from './editor-definition';
import { EditorForm } from './EditorForm';
import type { EditorValues } from './form-values';
import type { ContentItem } from './kinds';
import { StateBadges } from './StateBadges';

interface EditorPageProps<Item, Values, Body> extends EditorDefinition<Item, Values, Body> {
  /** Names the draft of an item that has no id yet. */
  newDraftId?: string;
}

/** Edits the item named by the `id` search parameter, or creates one. */
export function EditorPage<Item extends ContentItem, Values extends EditorValues, Body>({
  newDraftId = 'new',
  ...definition
}: EditorPageProps<Item, Values, Body>) {
  const { t } = useTranslation(['content', 'shell']);
  const { kind, fetchItem } = definition;
  const [id, setId] = useTextParam('id');
  const getQueryKey = (itemId?: string) => [...API_QUERY_FILTER.queryKey, 'editor', kind, itemId];
  const query = useQuery({
    queryKey: getQueryKey(id),
    queryFn: id ? () => fetchItem(id) : skipToken,
    // A cached item would start the form from an outdated version.
    gcTime: 0,
  });

  function showSavedItem(item: Item) {
    if (id) queryClient.setQueryData<Item>(getQueryKey(id), item);
    else setId(item.id);
  }

  const draftKey = `${kind}.${id ?? newDraftId}`;
  const renderForm = (item?: Item) => (
    <EditorForm
      key={draftKey}
      definition={definition}
      item={item}
      draftKey={draftKey}
      onSaved={showSavedItem}
    />
  );

  return (
    <>
      <ButtonLink
        variant="ghost"
        size="small"
        icon={ArrowLeft}
        href={`/${kind}/`}
        className="-mt-2 -mb-4 -ml-3 self-start"
      >
        {t(`shell:pages.${kind}`)}
      </ButtonLink>
      <PageHeader title={t(`kinds.${kind}.${id ? 'edit' : 'create'}`)}>
        {query.data && <StateBadges item={query.data} />}
      </PageHeader>
      {id ? <QueryView query={query}>{renderForm}</QueryView> : renderForm()}
    </>
  );
}

import type { ContentStatus } from '@salpim/contract/content';
import { useEffect, useEffectEvent, useRef, type BaseSyntheticEvent } from 'react';
import { FormProvider, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';
import { Form } from '../../components/form/Form';
import { Button } from '../../components/ui/Button';
import { readDraft } from '../../lib/drafts';
import { useApiForm } from '../../lib/forms';
import { confirmAction } from '../../store/confirmation';
import { DeleteButton } from './DeleteButton';
import type { EditorDefinition } from './editor-definition';
import { EditorPanes } from './EditorPanes';
import type { EditorValues } from './form-values';
import type { ContentItem } from './kinds';

interface EditorFormProps<Item, Values, Body> {
  definition: EditorDefinition<Item, Values, Body>;
  item: Item | undefined;
  draftKey: string;
  onSaved: (item: Item) => void;
}

export function EditorForm<Item extends ContentItem, Values extends EditorValues, Body>({
  definition,
  item,
  draftKey,
  onSaved,
}: EditorFormProps<Item, Values, Body>) {
  const { t } = useTranslation(['content', 'common']);
  const { kind, schema, toFormValues, createItem, updateItem } = definition;
  const status = item?.status ?? 'draft';
  const requestedStatusRef = useRef(status);
  const form = useApiForm({
    schema,
    defaultValues: toFormValues(item) as DefaultValues<Values>,
    draftKey,
    submit: (values) => {
      const body = { ...values, status: requestedStatusRef.current };
      return item ? updateItem(item.id, body) : createItem(body);
    },
    onSuccess: (savedItem): void => {
      toast.success(t(`editor.saved.${savedItem.status}`));
      form.reset(toFormValues(savedItem));
      onSaved(savedItem);
    },
  });

  // A form without unsaved changes follows another editor's save.
  const showLatestVersion = useEffectEvent(() => {
    if (readDraft(draftKey) === undefined) form.reset(toFormValues(item));
  });
  useEffect(() => showLatestVersion(), [item?.version]);

  function saveAs(requestedStatus: ContentStatus, event?: BaseSyntheticEvent) {
    requestedStatusRef.current = requestedStatus;
    form.submit(event);
  }

  function confirmUnpublish() {
    confirmAction(
      {
        title: t('editor.unpublishTitle'),
        message: t('editor.unpublishMessage'),
        confirmLabel: t('editor.unpublish'),
        isDestructive: true,
      },
      () => saveAs('draft'),
    );
  }

  return (
    <FormProvider {...form}>
      <Form form={form} onSubmit={(event) => saveAs(status, event)}>
        <EditorPanes
          definition={definition}
          isModelWritten={item?.isModelWritten ?? false}
          isDisabled={form.isPending}
          draftKey={draftKey}
        />
        <fieldset
          disabled={form.isPending}
          className="sticky bottom-0 z-10 -mx-4 -mb-20 flex min-w-0 flex-wrap items-center justify-end gap-2 border-y bg-surface px-4 py-3 lg:-mx-8 lg:-mb-8 lg:px-8"
        >
          {item && <DeleteButton kind={kind} item={item} draftKey={draftKey} />}
          {form.formState.isDirty && (
            <span className="px-2 text-subtle max-md:hidden">{t('editor.unsaved')}</span>
          )}
          {status === 'draft' ? (
            <>
              <Button type="submit" variant="secondary">
                {t('editor.saveDraft')}
              </Button>
              <Button isLoading={form.isPending} onClick={() => saveAs('published')}>
                {t('editor.publish')}
              </Button>
            </>
          ) : (
            <>
              <Button variant="secondary" onClick={confirmUnpublish}>
                {t('editor.unpublish')}
              </Button>
              <Button type="submit" isLoading={form.isPending}>
                {t('common:save')}
              </Button>
            </>
          )}
        </fieldset>
      </Form>
    </FormProvider>
  );
}

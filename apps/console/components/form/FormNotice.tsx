import { useTranslation } from 'react-i18next';
import { getErrorMessage, isConflictError } from '../../lib/errors';
import type { FormStatus } from '../../lib/forms';
import { confirmAction } from '../../store/confirmation';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

/** Reports an edit conflict, a failed submit or a restored draft. */
export function FormNotice({ form }: { form: FormStatus }) {
  const { t } = useTranslation();

  function confirmDiscard() {
    confirmAction(
      {
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        isDestructive: true,
      },
      form.discardChanges,
    );
  }

  if (isConflictError(form.error)) {
    const actions = form.adoptLatestVersion && (
      <>
        <Button variant="secondary" size="small" onClick={confirmDiscard}>
          {t('form.loadTheirs')}
        </Button>
        <Button variant="secondary" size="small" onClick={form.adoptLatestVersion}>
          {t('form.keepMine')}
        </Button>
      </>
    );
    return (
      <Notice key="conflict" ref={scrollIntoView} tone="amber" actions={actions}>
        {t('error.conflict')} {t('form.conflictTextKept')} {actions && t('form.keepMineHint')}
      </Notice>
    );
  }
  if (form.error) {
    return (
      <Notice key="error" ref={scrollIntoView} tone="rose">
        {getErrorMessage(form.error)}
      </Notice>
    );
  }
  if (!form.hasRestoredDraft) return null;
  return (
    <Notice
      actions={
        <Button variant="secondary" size="small" onClick={confirmDiscard}>
          {t('form.discardDraft')}
        </Button>
      }
    >
      {t('form.draftRestored')}
    </Notice>
  );
}

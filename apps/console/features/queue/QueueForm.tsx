import { useLayoutEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/form/Form';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { FormStatus } from '../../lib/forms';
import { useHasTwoPanes } from './use-has-two-panes';

const ACTIVE_FILTER_SELECTOR = 'input, select, [role=radio]:focus-visible';

function ShortcutHint({ keys, label }: { keys: string; label: string }) {
  return (
    <span className="whitespace-nowrap">
      <kbd className="rounded-md border bg-canvas px-1.5 py-0.5 font-sans font-semibold">
        {keys}
      </kbd>{' '}
      {label}
    </span>
  );
}

interface QueueFormProps {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** Takes the focus when it opens, and submits on Ctrl+Enter or Command+Enter. */
export function QueueForm({ form, submitLabel, children }: QueueFormProps) {
  const { t } = useTranslation('inbox');
  const formRef = useRef<HTMLFormElement>(null);
  const hasTwoPanes = useHasTwoPanes();
  const modifierKey = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

  // At phone width, the on-screen keyboard would cover the text that is to be read first.
  useLayoutEffect(() => {
    if (!hasTwoPanes || document.activeElement?.matches(ACTIVE_FILTER_SELECTOR)) return;
    const textArea = formRef.current?.querySelector('textarea');
    textArea?.setSelectionRange(textArea.value.length, textArea.value.length);
    textArea?.focus({ preventScroll: true });
  }, [hasTwoPanes]);

  function handleKeyDown(event: KeyboardEvent) {
    // A Hangul input method commits the last syllable, then dispatches the key a second time.
    if (event.nativeEvent.isComposing || event.repeat) return;
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) form.submit(event);
  }

  return (
    <Card>
      <Form ref={formRef} form={form} onKeyDown={handleKeyDown}>
        {children}
        <div className="flex flex-wrap items-center justify-end gap-3">
          <p className="flex grow flex-wrap gap-x-4 gap-y-2 text-xs text-subtle max-md:hidden">
            <ShortcutHint keys={`${modifierKey} Enter`} label={submitLabel} />
            <ShortcutHint keys="Alt ↑ ↓" label={t('queue.move')} />
          </p>
          <Button
            type="submit"
            aria-keyshortcuts="Control+Enter Meta+Enter"
            isLoading={form.isPending}
            className="max-md:w-full"
          >
            {submitLabel}
          </Button>
        </div>
      </Form>
    </Card>
  );
}

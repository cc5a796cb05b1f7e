import { normalizeText } from '@salpim/domain/text';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import type { FindFilters } from '../filters';
import { updateFilters, useFindStore } from '../find-store';

interface Draft {
  text: string;
  purpose: 'search' | 'searchArea';
  /** The draft lapses when these are replaced, as when another screen opens Find. */
  filters: FindFilters;
}

export type SearchEditor = ReturnType<typeof useSearchEditor>;

/** Holds the search field's text while it is edited. The results change only on submit. */
export function useSearchEditor() {
  const filters = useFindStore((state) => state.filters);
  const [latestDraft, setDraft] = useState<Draft | null>(null);
  const draft = latestDraft?.filters === filters ? latestDraft : null;
  const text = draft?.text ?? filters.q;
  const purpose = draft?.purpose ?? 'search';

  const close = useCallback(() => {
    Keyboard.dismiss();
    setDraft(null);
  }, []);

  return {
    text,
    purpose,
    isOpen: draft !== null,
    close,
    open: () =>
      setDraft((current) => (current?.filters === filters ? current : { text, purpose, filters })),
    openForArea: () => setDraft({ text: '', purpose: 'searchArea', filters }),
    changeText: (newText: string) => {
      const isClearButton = !draft && newText === '';
      if (isClearButton) updateFilters({ q: '' });
      else setDraft({ text: newText, purpose, filters });
    },
    submit: () => {
      updateFilters({ q: normalizeText(text) });
      close();
    },
  };
}

import { Search } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { Input } from '../ui/Input';

const DEBOUNCE_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  /** Says what can be searched for. It is also the placeholder. */
  label: string;
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

export function SearchInput({ label, value = '', onChange }: SearchInputProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // The input is uncontrolled, so that the debounced value cannot interrupt Hangul composition.
  useEffect(() => {
    const input = inputRef.current;
    if (input && input !== document.activeElement) input.value = value;
  }, [value]);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scheduleChange(text: string) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onChange(text.trim() || undefined), DEBOUNCE_MS);
  }

  return (
    <div className="relative min-w-44 max-md:flex-1 md:w-72">
      <Search className="pointer-events-none absolute top-3.5 left-3 size-4 text-subtle" />
      <Input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        className="pl-9"
        onChange={({ target }) => scheduleChange(target.value)}
      />
    </div>
  );
}

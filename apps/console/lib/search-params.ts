import { useSearchParams } from 'next/navigation';

function setSearchParam(name: string, value: string | undefined): void {
  const url = new URL(location.href);
  if (value) url.searchParams.set(name, value);
  else url.searchParams.delete(name);
  history.replaceState(null, '', url);
}

/** State that lives in the URL, so that it survives a refresh and can be linked to. */
export function useTextParam(name: string) {
  const value = useSearchParams().get(name) ?? undefined;
  return [value, (nextValue: string | undefined) => setSearchParam(name, nextValue)] as const;
}

/** A value outside `allowedValues` reads as undefined. */
export function useEnumParam<Value extends string>(name: string, allowedValues: readonly Value[]) {
  const [text, setText] = useTextParam(name);
  const setValue: (value: Value | undefined) => void = setText;
  return [allowedValues.find((value) => value === text), setValue] as const;
}

/** A filter that is either on or not applied. */
export function useFlagParam(name: string) {
  const [text, setText] = useTextParam(name);
  const setFlag = (isOn: boolean) => setText(isOn ? 'true' : undefined);
  return [text === 'true' ? true : undefined, setFlag] as const;
}

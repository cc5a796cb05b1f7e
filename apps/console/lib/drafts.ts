import { getSession } from '../store/session';

const STORAGE_PREFIX = 'salpim.console.draft.v1';

function getStorageKey(draftKey: string): string {
  return `${STORAGE_PREFIX}.${getSession()?.user.id}.${draftKey}`;
}

function listStorageKeys(): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith(getStorageKey('')));
}

/** Drafts hold the signed-in user's unsaved form values in this browser. */
export function readDraft<Values>(draftKey: string): Values | undefined {
  const json = localStorage.getItem(getStorageKey(draftKey));
  return json === null ? undefined : (JSON.parse(json) as Values);
}

export function writeDraft(draftKey: string, values: unknown): void {
  if (getSession()) localStorage.setItem(getStorageKey(draftKey), JSON.stringify(values));
}

export function removeDraft(draftKey: string): void {
  localStorage.removeItem(getStorageKey(draftKey));
}

export function hasDrafts(): boolean {
  return listStorageKeys().length > 0;
}

export function removeAllDrafts(): void {
  for (const key of listStorageKeys()) localStorage.removeItem(key);
}

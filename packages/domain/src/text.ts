export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after trimming and NFC, so that clients and the server agree on lengths. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns the form in which names are compared: NFC, lower case, no whitespace. */
export function toSearchKey(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s+/g, '');
}

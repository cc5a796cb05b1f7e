export function isAllowedLink(url: string): boolean {
  return /^(https?:\/\/|tel:)/i.test(url);
}

/** Splits a reference such as "NHS. Asthma. https://www.nhs.uk/conditions/asthma/" for display. */
export function parseReference(reference: string): { title: string; url?: string } {
  const match = /https?:\/\/\S+/i.exec(reference);
  if (!match) return { title: reference };
  const url = match[0].replace(/[.,;]+$/, '');
  return { title: reference.replace(match[0], '').trim() || url, url };
}

/** Compares by code unit, so that every phone and the server agree on the order. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function groupItems<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Serialises with sorted keys, because PostgreSQL's jsonb does not keep key order. */
export function toCanonicalJson(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) => {
    if (typeof child !== 'object' || child === null || Array.isArray(child)) return child;
    return Object.fromEntries(
      Object.entries(child).sort(([first], [second]) => compareStrings(first, second)),
    );
  });
}

export function isDeepEqual(first: unknown, second: unknown): boolean {
  if (first === undefined || second === undefined) return first === second;
  return toCanonicalJson(first) === toCanonicalJson(second);
}

/** Returns the least maximum of at least `value` whose half is a whole 1, 2 or 5 times a power of ten. */
export function getAxisMaximum(value: number): number {
  const half = Math.max(1, value / 2);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const factor = [1, 2, 5].find((candidate) => candidate * magnitude >= half) ?? 10;
  return 2 * factor * magnitude;
}

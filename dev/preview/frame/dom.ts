export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

const LOCATION_POLL_INTERVAL_MS = 200;

/** Polls, because `history.pushState` fires no event. */
export function pollLocation(listener: () => void): void {
  setInterval(listener, LOCATION_POLL_INTERVAL_MS);
}

/** frame.css hides the panel at the same width. */
export function isWideWindow(target: Window): boolean {
  return target.innerWidth >= 800;
}

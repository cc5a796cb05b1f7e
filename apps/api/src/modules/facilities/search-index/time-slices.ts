import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 10;

/** Calls `processItem` for each item, and lets pending requests run after every time slice. */
export async function processInTimeSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => void,
): Promise<void> {
  let sliceStartTime = performance.now();
  for (const item of items) {
    processItem(item);
    if (performance.now() - sliceStartTime < TIME_SLICE_MS) continue;
    await yieldToEventLoop();
    sliceStartTime = performance.now();
  }
}

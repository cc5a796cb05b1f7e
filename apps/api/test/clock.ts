/** A clock that runs in real time from wherever a test moves it. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant: Date | string) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

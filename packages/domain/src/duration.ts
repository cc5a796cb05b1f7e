const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats a length as a media player does: "0:45", "12:03" or "1:02:03". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = padToTwoDigits(durationSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `02:00`, and `1:02:00` from an hour. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** `42 min`, `1 h 16 min` or `7 min 2 s`. It is exact, so it always explains an amount beside it. */
export function formatBilledTime(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = [
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** A total, rounded to the nearest minute once it reaches one: `49 min`, `2 h 3 min`. */
export function formatTotalTime(durationSec: number): string {
  return formatBilledTime(durationSec < 60 ? durationSec : Math.round(durationSec / 60) * 60);
}

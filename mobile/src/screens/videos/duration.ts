function splitDuration(durationS: number) {
  return {
    hour: Math.floor(durationS / 3600),
    minute: Math.floor(durationS / 60) % 60,
    second: durationS % 60,
  };
}

/** "0:45", "12:05" or "1:02:05". */
export function formatDuration(durationS: number): string {
  const { hour, minute, second } = splitDuration(durationS);
  const [first, ...rest] = hour > 0 ? [hour, minute, second] : [minute, second];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** "1 minute 5 seconds", since a screen reader reads "1:05" as a time of day. */
export function describeDuration(durationS: number): string {
  return Object.entries(splitDuration(durationS))
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => `${count} ${unit}${count === 1 ? '' : 's'}`)
    .join(' ');
}

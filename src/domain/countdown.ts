export interface CountdownPart {
  count: number;
  unit: string;
}

function createPart(count: number, singular: string, plural: string): CountdownPart {
  return { count, unit: count === 1 ? singular : plural };
}

/** Days, hours and minutes; within the last day, hours, minutes and seconds. */
export function getCountdownParts(remainingMs: number): CountdownPart[] {
  const totalSeconds = Math.max(Math.ceil(remainingMs / 1000), 0);
  const days = createPart(Math.floor(totalSeconds / 86_400), 'Tag', 'Tage');
  const hours = createPart(Math.floor(totalSeconds / 3600) % 24, 'Stunde', 'Stunden');
  const minutes = createPart(Math.floor(totalSeconds / 60) % 60, 'Minute', 'Minuten');
  const seconds = createPart(totalSeconds % 60, 'Sekunde', 'Sekunden');
  return days.count > 0 ? [days, hours, minutes] : [hours, minutes, seconds];
}

/** For screen readers. It leaves out the seconds, or they would never finish the sentence. */
export function describeCountdown(parts: readonly CountdownPart[]): string {
  const spokenParts = parts
    .slice(0, 2)
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`);
  return `Noch ${spokenParts.join(' und ') || 'weniger als eine Minute'}`;
}

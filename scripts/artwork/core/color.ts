function parseChannel(color: string, index: number): number {
  return parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
}

/** Interpolates two #rrggbb colours; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [0, 1, 2].map((index) =>
    Math.round(parseChannel(from, index) * (1 - ratio) + parseChannel(to, index) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the `#RRGGBB` `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color: string, opacity: number): string {
  return color + formatChannel(opacity * 255);
}

/** Interpolates between two `#RRGGBB` colours: `ratio` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const targets = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + ((targets[index] ?? value) - value) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Maps `seed` to a stable, evenly distributed number in [0, 1): FNV-1a with a final mix. */
export function hashToFraction(seed: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index++) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash >>> 0) / 2 ** 32;
}

/** Returns the same element of the non-empty `options` for the same `seed`. */
export function pickBySeed<Option>(options: readonly Option[], seed: string): Option {
  return options[Math.floor(hashToFraction(seed) * options.length)] as Option;
}

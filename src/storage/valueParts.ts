/**
 * Android cannot read a value above about 2 MB. A UTF-16 unit takes at most three bytes in UTF-8,
 * so a value of this length always fits.
 */
export const MAX_PART_LENGTH = 600_000;

/** No JSON starts like this, so a manifest cannot be mistaken for a value. */
const MANIFEST_PATTERN = /^parts:(\d+):(\d{1,4})$/;
const PART_KEY_PATTERN = /^(.+):part:(\d+):\d+$/;
const HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]/;

export function formatPartKey(key: string, generation: number, index: number): string {
  return `${key}:part:${generation}:${index}`;
}

/** Returns the key of the value that `partKey` belongs to, or null if it is no part key. */
export function parsePartKey(partKey: string): { key: string; generation: number } | null {
  const [, key, generation] = PART_KEY_PATTERN.exec(partKey) ?? [];
  return key === undefined ? null : { key, generation: Number(generation) };
}

export function formatManifest(generation: number, partCount: number): string {
  return `parts:${generation}:${partCount}`;
}

/** The keys that `rawValue` names, in order. Empty unless `rawValue` is a manifest. */
export function listManifestKeys(key: string, rawValue: string | null): string[] {
  const [, generation, partCount = 0] = MANIFEST_PATTERN.exec(rawValue ?? '') ?? [];
  return Array.from({ length: Number(partCount) }, (_, index) =>
    formatPartKey(key, Number(generation), index),
  );
}

/** Never splits a surrogate pair, whose halves would not survive the conversion to UTF-8. */
export function splitValue(json: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < json.length) {
    let end = start + MAX_PART_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(json.charAt(end - 1))) end -= 1;
    parts.push(json.slice(start, end));
    start = end;
  }
  return parts;
}

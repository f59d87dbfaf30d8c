import { FORMAT_VERSION } from './migrations';

export interface ParsedKey {
  key: string;
  version: number;
  /** The partition, such as `settings` or `journal/2027-01`. */
  name: string;
}

const KEY_PATTERN = /^zwoelfnacht:v(\d+):([^:]+)(:\d+)?$/;

/** A `copyIndex` above 0 is used while the keys before it hold values that cannot be read. */
export function formatKey(name: string, copyIndex = 0, version = FORMAT_VERSION): string {
  const suffix = copyIndex > 0 ? `:${copyIndex}` : '';
  return `zwoelfnacht:v${version}:${name}${suffix}`;
}

/** Returns null for a key that belongs to a library, and for the key of a part. */
export function parseKey(key: string): ParsedKey | null {
  const [, version, name] = KEY_PATTERN.exec(key) ?? [];
  return name === undefined ? null : { key, version: Number(version), name };
}

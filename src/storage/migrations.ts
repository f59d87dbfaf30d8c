/** Turns the data of the partition `name` from one format version into the next. */
export type Migration = (name: string, data: unknown) => unknown;

/** The item at index `n` migrates version `n + 1` to version `n + 2`. Only ever append. */
export const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrateData(
  name: string,
  data: unknown,
  fromVersion: number,
  migrations: readonly Migration[] = MIGRATIONS,
): unknown {
  return migrations.slice(fromVersion - 1).reduce((value, migrate) => migrate(name, value), data);
}

import type { Services } from '../services/services';
import { readRawValues } from '../storage/readValues';
import type { Stores } from './createStores';

/** Writes each unreadable value as it is stored. A value whose read fails again becomes null. */
export async function exportUnreadableValues(
  { storageStatus }: Stores,
  { storage, fileSystem }: Pick<Services, 'storage' | 'fileSystem'>,
): Promise<{ uri: string; failedCount: number }> {
  const { unreadableValues } = storageStatus.getState();
  const rawValues = await readRawValues(
    storage,
    unreadableValues.map(({ key }) => key),
  );
  const records = unreadableValues.map(({ key, reason }) => ({
    key,
    reason,
    rawValue: rawValues.get(key) ?? null,
  }));
  const json = JSON.stringify(records, null, 2);
  return {
    uri: await fileSystem.writeTemporaryText('Zwoelfnacht-Rohdaten.json', json),
    failedCount: records.filter(({ rawValue }) => rawValue === null).length,
  };
}

/** Deletes the damaged values. The other unreadable ones may become readable again, so they stay. */
export function removeDamagedValues(
  { storageStatus, writeQueue }: Stores,
  { storage }: Pick<Services, 'storage'>,
): void {
  const { unreadableValues } = storageStatus.getState();
  for (const { key, reason } of unreadableValues) {
    if (reason === 'damaged') writeQueue.enqueue(key, () => storage.removeItem(key));
  }
  storageStatus.setState({
    unreadableValues: unreadableValues.filter(({ reason }) => reason !== 'damaged'),
  });
}

import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useStores } from '../../contexts/AppContext';
import { describePartition } from './unreadableTexts';

/** Announces each value that fails to load after start-up, on whichever screen is open. */
export function UnreadableDataToast(): null {
  const { storageStatus } = useStores();
  useEffect(
    () =>
      storageStatus.subscribe(({ unreadableValues }, previous) => {
        const addedValue = unreadableValues[previous.unreadableValues.length];
        if (!addedValue) return;
        Toast.show({
          type: 'error',
          text1: `„${describePartition(addedValue.name).label}“ lässt sich nicht lesen. Die App hat nichts gelöscht. Mehr dazu in den Einstellungen.`,
        });
      }),
    [storageStatus],
  );
  return null;
}

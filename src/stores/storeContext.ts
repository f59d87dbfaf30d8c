import type { Clock } from '../services/clock';
import type { Random } from '../services/random';
import type { Repository } from '../storage/repository';
import type { Photo } from '../types/photo';

/** What the stores need from outside. */
export interface StoreContext {
  clock: Clock;
  random: Random;
  repository: Repository;
  /** Deletes the files once every write enqueued so far has succeeded. */
  removePhotosAfterSave(photos: readonly Photo[]): void;
}

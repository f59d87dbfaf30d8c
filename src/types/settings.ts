import * as v from 'valibot';
import { instantSchema, NEVER_UPDATED } from './record';

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  haptics: v.boolean(),
  remind9: v.boolean(),
  remind18: v.boolean(),
  reminderOfferAnswered: v.boolean(),
  unlocked: v.boolean(),
  unlockTxnId: v.nullable(v.string()),
  purchasePending: v.boolean(),
  appLock: v.boolean(),
  lastBackupAt: v.nullable(instantSchema),
  /** The year of the cycle whose backup suggestion the user has dismissed. */
  backupOfferDismissedYear: v.nullable(v.number()),
  /** Orders this installation's daily cards. */
  cardSeed: v.nullable(v.number()),
  /** The last local date on which the daily card was turned. */
  cardTurnedOn: v.nullable(v.string()),
  updatedAt: instantSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  haptics: true,
  remind9: false,
  remind18: false,
  reminderOfferAnswered: false,
  unlocked: false,
  unlockTxnId: null,
  purchasePending: false,
  appLock: false,
  lastBackupAt: null,
  backupOfferDismissedYear: null,
  cardSeed: null,
  cardTurnedOn: null,
  updatedAt: NEVER_UPDATED,
};

import { createEmptyCycle, createFilledCycle } from '../../dev/scenarios/sampleCycles';
import { DEFAULT_SETTINGS } from '../types/settings';
import { shouldOfferBackup } from './backupOffer';

const ELEVEN_NIGHTS = createFilledCycle(2027, 11, () => 0.5);
const TWELVE_NIGHTS = createFilledCycle(2027, 12, () => 0.5);

test.each([
  ['during the twelfth night', ELEVEN_NIGHTS, {}, '2027-01-05T17:00', false],
  ['once the twelfth night has ended', ELEVEN_NIGHTS, {}, '2027-01-05T18:00', true],
  ['once the twelfth night is closed', TWELVE_NIGHTS, {}, '2027-01-04T18:00', true],
  ['for a cycle without content', createEmptyCycle(2027), {}, '2027-01-06T12:00', false],
  [
    'after a dismissal',
    TWELVE_NIGHTS,
    { backupOfferDismissedYear: 2027 },
    '2027-01-06T12:00',
    false,
  ],
  [
    'a year after a dismissal',
    TWELVE_NIGHTS,
    { backupOfferDismissedYear: 2026 },
    '2027-01-06T12:00',
    true,
  ],
  [
    'after a later backup',
    TWELVE_NIGHTS,
    { lastBackupAt: '2027-01-05T08:00:00.000Z' },
    '2027-01-06T12:00',
    false,
  ],
  [
    'after an earlier backup',
    TWELVE_NIGHTS,
    { lastBackupAt: '2026-12-30T08:00:00.000Z' },
    '2027-01-06T12:00',
    true,
  ],
])('decides on the offer %s', (_, cycle, settings, now, expected) => {
  expect(shouldOfferBackup(cycle, { ...DEFAULT_SETTINGS, ...settings }, new Date(now))).toBe(
    expected,
  );
});

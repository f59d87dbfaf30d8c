import { createTestEntry } from '../../test/createTestEntry';
import { buildJournalFeed } from './journalFeed';

const thought = createTestEntry('2027-03-02');
const dream = createTestEntry('2027-02-02', { type: 'dream' });
const months = {
  monthKeys: ['2027-03', '2027-02', '2027-01'],
  recordsByMonth: { '2027-03': [thought], '2027-02': [dream] },
};

test('puts each month key before its entries', () => {
  expect(buildJournalFeed(months, null, 10).items).toEqual(['2027-03', thought, '2027-02', dream]);
});

test('omits a month without an entry of the type', () => {
  expect(buildJournalFeed(months, 'dream', 10).items).toEqual(['2027-02', dream]);
});

test('names the month that is missing for a full page', () => {
  expect(buildJournalFeed(months, null, 3).missingMonthKey).toBe('2027-01');
});

test('needs no further month once the page is full', () => {
  expect(buildJournalFeed(months, null, 2).missingMonthKey).toBeNull();
});

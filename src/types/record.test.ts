import * as v from 'valibot';
import { dateSchema } from './record';

describe('dateSchema', () => {
  test.each(['2027-01-31', '2027-02-28', '2027-04-30', '2027-12-31', '2028-02-29', '2000-02-29'])(
    'accepts %s',
    (date) => {
      expect(v.is(dateSchema, date)).toBe(true);
    },
  );

  test.each([
    '2027-02-29',
    '2027-02-31',
    '2027-04-31',
    '2028-02-30',
    '2100-02-29',
    '2027-13-01',
    'gestern',
  ])('rejects %s', (date) => {
    expect(v.is(dateSchema, date)).toBe(false);
  });
});

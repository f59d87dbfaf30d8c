import { formatKey, parseKey } from './keys';
import { formatPartKey } from './valueParts';

test('a key names format version and partition', () => {
  expect(formatKey('journal/2027-01', 0, 1)).toBe('zwoelfnacht:v1:journal/2027-01');
});

test('the key of a copy parses to the same partition', () => {
  expect(parseKey(formatKey('cycle/2027', 2, 3))).toEqual({
    key: 'zwoelfnacht:v3:cycle/2027:2',
    version: 3,
    name: 'cycle/2027',
  });
});

test.each([
  '',
  'library:v1:settings',
  'zwoelfnacht:settings',
  formatPartKey(formatKey('board'), 1, 0),
])('"%s" is no key of a partition', (key) => {
  expect(parseKey(key)).toBeNull();
});

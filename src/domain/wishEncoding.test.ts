import fc from 'fast-check';
import { decodeWish, encodeWish } from './wishEncoding';

test('each UTF-16 unit becomes four hexadecimal digits', () => {
  expect(encodeWish('aß🌙')).toBe('006100dfd83cdf19');
});

test('decoding restores any text, lone surrogates included', () => {
  const unit = fc.nat(0xffff).map((code) => String.fromCharCode(code));

  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(decodeWish(encodeWish(text))).toBe(text);
    }),
    { seed: 1 },
  );
});

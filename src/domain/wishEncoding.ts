const DIGITS_PER_UNIT = 4;

/**
 * Writes each UTF-16 unit as four hexadecimal digits, so that nobody reads a sealed wish by
 * accident in storage or a backup. This is not encryption.
 */
export function encodeWish(text: string): string {
  return text
    .split('')
    .map((unit) => unit.charCodeAt(0).toString(16).padStart(DIGITS_PER_UNIT, '0'))
    .join('');
}

export function decodeWish(encodedText: string): string {
  return encodedText.replace(/.{4}/g, (digits) => String.fromCharCode(parseInt(digits, 16)));
}

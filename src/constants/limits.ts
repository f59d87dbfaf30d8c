export const NIGHT_COUNT = 12;
export const WISH_COUNT = 13;

/** Text limits, in graphemes. */
export const MAX_WISH_LENGTH = 280;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_LABEL_LENGTH = 60;

/**
 * An editor keeps text beyond its limit so that the user can shorten it. Beyond this size, in
 * UTF-16 units, it refuses the change instead.
 */
export const MAX_INPUT_SIZE = 30_000;

export const MAX_PHOTOS_PER_ENTRY = 4;
export const MAX_BOARD_ITEMS = 100;

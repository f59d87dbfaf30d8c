import type { Chapter } from '../../types/content';
import { NIGHT_01 } from './night01';
import { NIGHT_02 } from './night02';
import { NIGHT_03 } from './night03';
import { NIGHT_04 } from './night04';
import { NIGHT_05 } from './night05';
import { NIGHT_06 } from './night06';
import { NIGHT_07 } from './night07';
import { NIGHT_08 } from './night08';
import { NIGHT_09 } from './night09';
import { NIGHT_10 } from './night10';
import { NIGHT_11 } from './night11';
import { NIGHT_12 } from './night12';

export const CHAPTERS: readonly Chapter[] = [
  NIGHT_01,
  NIGHT_02,
  NIGHT_03,
  NIGHT_04,
  NIGHT_05,
  NIGHT_06,
  NIGHT_07,
  NIGHT_08,
  NIGHT_09,
  NIGHT_10,
  NIGHT_11,
  NIGHT_12,
];

/** @throws RangeError if `night` is not an integer from 1 to 12. */
export function getChapter(night: number): Chapter {
  const chapter = CHAPTERS.find((candidate) => candidate.night === night);
  if (!chapter) {
    throw new RangeError(`night must be an integer from 1 to ${CHAPTERS.length}, got ${night}`);
  }
  return chapter;
}

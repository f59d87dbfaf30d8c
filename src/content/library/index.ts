import type { LoreEntry } from '../../types/content';
import { CHRISTMAS_NIGHT_LORE } from './christmasNight';
import { FEAST_DAY_LORE } from './feastDays';
import { FIGURE_LORE } from './figures';
import { HOUSE_RULE_LORE } from './houseRules';
import { INCENSE_LORE } from './incense';
import { MONTHS_AND_MOON_LORE } from './monthsAndMoon';
import { NAME_AND_ORIGIN_LORE } from './nameAndOrigin';
import { NATURE_LORE } from './nature';
import { NEW_YEARS_EVE_LORE } from './newYearsEve';
import { ORACLE_LORE } from './oracles';
import { PERCHTA_NIGHT_LORE } from './perchtaNight';
import { PRESENT_DAY_LORE } from './presentDay';
import { THOMAS_NIGHT_LORE } from './thomasNight';

/** Every lore entry, once. Chapters and main nights refer to the same objects. */
export const LIBRARY: readonly { topic: string; entries: readonly LoreEntry[] }[] = [
  { topic: 'Name und Herkunft', entries: Object.values(NAME_AND_ORIGIN_LORE) },
  { topic: 'Gestalten und Sagen', entries: Object.values(FIGURE_LORE) },
  { topic: 'Ruhe und Hausregeln', entries: Object.values(HOUSE_RULE_LORE) },
  { topic: 'Lostage und Orakel', entries: Object.values(ORACLE_LORE) },
  { topic: 'Räuchern', entries: Object.values(INCENSE_LORE) },
  { topic: 'Brot, Tiere und Grün', entries: Object.values(NATURE_LORE) },
  { topic: 'Thomasnacht', entries: Object.values(THOMAS_NIGHT_LORE) },
  { topic: 'Christnacht', entries: Object.values(CHRISTMAS_NIGHT_LORE) },
  { topic: 'Silvester', entries: Object.values(NEW_YEARS_EVE_LORE) },
  { topic: 'Perchtennacht', entries: Object.values(PERCHTA_NIGHT_LORE) },
  { topic: 'Von Advent bis Dreikönig', entries: Object.values(FEAST_DAY_LORE) },
  { topic: 'Monate und Mond', entries: Object.values(MONTHS_AND_MOON_LORE) },
  { topic: 'Rauhnächte heute', entries: Object.values(PRESENT_DAY_LORE) },
];

/** Where a piece of content comes from: a historical record, an interpretation, or today. */
export type Origin = 'custom' | 'symbol' | 'modern';

export interface Source {
  author: string;
  title: string;
  /** As printed, e.g. "1879/80". Absent where no year is verified. */
  year?: string;
}

export interface LoreEntry {
  id: string;
  title: string;
  text: string;
  origin: Origin;
  region: string;
  /** Empty only for the app's own additions, whose origin is `modern`. */
  sources: readonly Source[];
}

export interface Story {
  title: string;
  paragraphs: readonly string[];
  origin: Origin;
  region: string;
  sources: readonly Source[];
}

export interface Archetype {
  name: string;
  light: string;
  shadow: string;
  /** The sentence to speak aloud. */
  sentence: string;
  origin: Origin;
}

export interface Ritual {
  title: string;
  durationMinutes: number;
  steps: readonly string[];
  /** The one action away from the screen. */
  offlineAction: string;
  origin: Origin;
}

export interface Question {
  /** Stored answers refer to this id, so it never changes. */
  id: string;
  text: string;
}

/** The bundled text of one night. It names no date and no month: both depend on settings. */
export interface Chapter {
  night: number;
  theme: string;
  /** One sentence that introduces the theme. */
  intro: string;
  story: Story;
  lore: readonly LoreEntry[];
  archetype: Archetype;
  ritual: Ritual;
  task: { text: string; origin: Origin };
  questions: readonly Question[];
}

export interface MainNight {
  id: 'thomas' | 'christmas' | 'newYearsEve' | 'perchta';
  name: string;
  /** `MM-dd` */
  monthDay: string;
  summary: string;
  lore: readonly LoreEntry[];
}

export interface MonthName {
  name: string;
  oldName: string;
  /** One short sentence on what `oldName` means and how old it is. */
  meaning: string;
  origin: Origin;
}

export type CardThemeId =
  'roots' | 'body' | 'closeness' | 'work' | 'courage' | 'farewell' | 'joy' | 'stillness';

export interface QuestionCard {
  /** 1 to 64. Stored notes refer to this id, so it never changes. */
  id: number;
  themeId: CardThemeId;
  question: string;
}

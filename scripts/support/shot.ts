import type { Page } from 'playwright-core';
import type { DevOptions } from '../../dev/devOptions';

/** One state of one screen. Each file in `scripts/screenshots` exports a list as `SHOTS`. */
export interface Shot {
  name: string;
  route: string;
  options: DevOptions;
  /** A taller viewport, to show a long page whole. */
  height?: number;
  /** Brings the screen into its state. */
  prepare?(page: Page): Promise<void>;
}

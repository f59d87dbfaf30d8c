import type { ImageDefinition } from './core/render';

type Format = Pick<ImageDefinition, 'width' | 'height' | 'viewBox'>;

export const SCENE_FORMAT: Format = { width: 1080, height: 1350, viewBox: [0, 0, 1080, 1350] };

/** The offset puts the end of the card's text area where the sky starts to brighten. */
export const CARD_FORMAT: Format = { width: 720, height: 1010, viewBox: [0, -100, 1080, 1515] };
export const THUMBNAIL_FORMAT: Format = { width: 240, height: 336, viewBox: [135, 280, 810, 1134] };
export const ICON_FORMAT: Format = { width: 1024, height: 1024, viewBox: [-512, -512, 1024, 1024] };

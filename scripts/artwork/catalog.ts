import { CARD_DEFINITIONS } from './cards';
import { ICON_DEFINITIONS } from './identity';
import { NIGHT_DEFINITIONS } from './nights';
import { SCENE_DEFINITIONS } from './scenes';
import { VIGNETTE_DEFINITIONS } from './vignettes';

export const IMAGE_DEFINITIONS = [
  ...NIGHT_DEFINITIONS,
  ...SCENE_DEFINITIONS,
  ...CARD_DEFINITIONS,
  ...VIGNETTE_DEFINITIONS,
  ...ICON_DEFINITIONS,
];

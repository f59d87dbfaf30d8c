import type { ImageDefinition } from '../core/render';
import { SCENE_FORMAT } from '../formats';
import { PALETTES } from '../palettes';
import { drawOnboarding } from './onboarding';
import { drawPurchase } from './purchase';
import { drawRelease } from './release';
import { drawPreparation, drawReflectionLake } from './seasons';
import { drawThirteenth } from './thirteenth';

function defineScene(name: string, seed: number, draw: ImageDefinition['draw']): ImageDefinition {
  return { ...SCENE_FORMAT, path: `scenes/${name}.webp`, seed, draw };
}

export const SCENE_DEFINITIONS: ImageDefinition[] = [
  defineScene('preparation-light', 10, (random) =>
    drawPreparation(random, PALETTES.paleSage, 'light'),
  ),
  defineScene('preparation-dark', 11, (random) => drawPreparation(random, PALETTES.spruce, 'dark')),
  defineScene('reflection-light', 20, (random) =>
    drawReflectionLake(random, PALETTES.paleRose, 'light'),
  ),
  defineScene('reflection-dark', 20, (random) =>
    drawReflectionLake(random, PALETTES.slate, 'dark'),
  ),
  defineScene('onboarding', 31, drawOnboarding),
  defineScene('purchase', 41, drawPurchase),
  defineScene('thirteenth', 50, drawThirteenth),
  {
    ...defineScene('release', 60, drawRelease),
    width: 900,
    height: 1950,
    viewBox: [0, -540, 1080, 2340],
  },
];

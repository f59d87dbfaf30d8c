import type { Random } from './random';
import { renderImage, type ImageDefinition } from './render';
import { fillCircle } from './svg';

const DEFINITION: ImageDefinition = {
  path: 'sample.webp',
  width: 32,
  height: 32,
  viewBox: [0, 0, 32, 32],
  seed: 1,
  draw: (random: Random) => fillCircle([random(0, 32), random(0, 32)], 8, '#ffffff'),
};

describe('renderImage', () => {
  it('returns the same bytes for the same seed', async () => {
    expect(await renderImage(DEFINITION)).toEqual(await renderImage(DEFINITION));
  });

  it('returns different bytes for a different seed', async () => {
    expect(await renderImage({ ...DEFINITION, seed: 2 })).not.toEqual(
      await renderImage(DEFINITION),
    );
  });
});

import { getNightImages } from './images';

describe('getNightImages', () => {
  it.each([1, 12])('returns a scene and a tile for night %i', (night) => {
    expect(getNightImages(night)).toEqual({ scene: expect.anything(), tile: expect.anything() });
  });

  it.each([0, 13, 1.5])('rejects night %d', (night) => {
    expect(() => getNightImages(night)).toThrow(RangeError);
  });
});

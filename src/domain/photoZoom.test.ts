import { clampZoom, MAX_ZOOM_SCALE, NO_ZOOM, scaleZoom } from './photoZoom';

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 1600, height: 1200 };
const CENTRE = { x: 200, y: 400 };

test('scaleZoom keeps the focus point in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
});

test.each([
  [0.2, 1],
  [100, MAX_ZOOM_SCALE],
])('scaleZoom limits the factor %d to the scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, CENTRE, VIEWPORT).scale).toBe(expectedScale);
});

test('clampZoom stops a pan at the edge of the photo', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 999 }, PHOTO, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { App } from '../../App';
import {
  activateTile,
  createWordTile,
  layOutStage,
  openBoard,
  readBoard,
  startGesture,
} from '../../test/boardDriver';
import { advanceTime, press } from '../../test/renderApp';
import { EDGE_MARGIN, MAX_TILE_SCALE } from '../domain/boardGeometry';

const CENTER = { x: 180, y: 270 };
const CANVAS_CENTER = { focalX: 180, focalY: 270 };
const CENTER_TILE = createWordTile('Weite');
const CORNER_TILE = createWordTile('Ruhe', { x: 0.1, y: 0.1 });

async function drag(start: typeof CENTER, translationX: number, translationY: number) {
  const pan = await startGesture('pan', start);
  await pan.update({ translationX, translationY });
  await pan.end();
}

async function tap(point: typeof CENTER) {
  await (await startGesture('tap', point)).end();
}

test('a drag stores the position as a fraction of the canvas', async () => {
  const services = await openBoard([CENTER_TILE]);
  await layOutStage({ width: 180, height: 1000 });

  await drag({ x: 90, y: 135 }, 45, -67.5);

  expect(await readBoard(services)).toMatchObject([{ x: 0.75, y: 0.25 }]);
});

test('the tile follows the finger during a drag', async () => {
  await openBoard([CENTER_TILE]);

  const pan = await startGesture('pan', CENTER);
  await pan.update({ translationX: 90, translationY: 0 });

  expect(getAnimatedStyle(screen.getByTestId('board-tile')).transform).toContainEqual({
    translateX: 270,
  });
});

test('a gesture causes no React render and no write until it ends', async () => {
  const services = await openBoard([CENTER_TILE, CORNER_TILE]);
  const onRender = jest.fn();
  screen.unmount();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime(50);
  await advanceTime(50);
  await layOutStage();
  await advanceTime(1000);
  onRender.mockClear();

  const pan = await startGesture('pan', CENTER);
  for (let step = 1; step <= 20; step += 1) {
    await pan.update({ translationX: step, translationY: step });
  }
  expect(onRender).not.toHaveBeenCalled();
  expect(services.storage.writes).toEqual([]);

  await pan.end();
  expect(onRender).toHaveBeenCalled();
  expect(services.storage.writes).toHaveLength(1);
});

test('simultaneous drag, pinch and rotation are stored in one write', async () => {
  const services = await openBoard([CENTER_TILE]);
  const pan = await startGesture('pan', CENTER);
  const pinch = await startGesture('pinch', CANVAS_CENTER);
  const rotation = await startGesture('rotation', { anchorX: 180, anchorY: 270 });

  await pinch.update({ scale: 2 });
  await rotation.update({ rotation: 0.5 });
  await pinch.end();
  await rotation.end();
  await pan.update({ translationX: 90, translationY: 0 });
  await pan.end();

  expect(services.storage.writes).toHaveLength(1);
  expect(await readBoard(services)).toMatchObject([{ x: 0.75, scale: 2, rotation: 0.5 }]);
});

test('a tile cannot be dragged off the canvas', async () => {
  const services = await openBoard([CENTER_TILE]);

  await drag(CENTER, -5000, 5000);

  expect(await readBoard(services)).toMatchObject([{ x: EDGE_MARGIN, y: 1 - EDGE_MARGIN }]);
});

test('a stored position outside the canvas can be reached at its edge', async () => {
  await openBoard([createWordTile('Weite', { x: 40, y: -3 })]);

  await tap({ x: 350, y: 10 });

  expect(screen.getByRole('button', { name: 'Wortkachel: Weite' })).toBeSelected();
});

test('a pinch beside the tiles scales the selected tile up to the limit', async () => {
  const services = await openBoard([CORNER_TILE]);
  await activateTile('Wortkachel: Ruhe');

  const pinch = await startGesture('pinch', CANVAS_CENTER);
  await pinch.update({ scale: 50 });
  await pinch.end();

  expect(await readBoard(services)).toMatchObject([{ scale: MAX_TILE_SCALE }]);
});

test('a drag that the system cancels stores the position it reached', async () => {
  const services = await openBoard([CENTER_TILE]);

  const pan = await startGesture('pan', CENTER);
  await pan.update({ translationX: 90, translationY: 0 });
  await pan.cancel();

  expect(await readBoard(services)).toMatchObject([{ x: 0.75 }]);
});

test('a drag beside the tiles writes nothing while no tile is selected', async () => {
  const { storage } = await openBoard([CORNER_TILE]);

  await drag(CENTER, 50, 50);

  expect(storage.writes).toEqual([]);
});

test('a tap brings a tile to the front', async () => {
  const services = await openBoard([CENTER_TILE, CORNER_TILE]);

  await tap(CENTER);

  expect(await readBoard(services)).toEqual([CORNER_TILE, CENTER_TILE]);
});

test('a tap beside the tiles ends the selection', async () => {
  await openBoard([CORNER_TILE]);
  await activateTile('Wortkachel: Ruhe');

  await tap(CENTER);

  expect(screen.getByRole('button', { name: 'Wortkachel: Ruhe' })).not.toBeSelected();
});

test.each([
  ['Bewegen', 'Nach links bewegen', 'x', -1],
  ['Bewegen', 'Nach rechts bewegen', 'x', 1],
  ['Bewegen', 'Nach oben bewegen', 'y', -1],
  ['Bewegen', 'Nach unten bewegen', 'y', 1],
  ['Anpassen', 'Kleiner', 'scale', -1],
  ['Anpassen', 'Größer', 'scale', 1],
  ['Anpassen', 'Nach links drehen', 'rotation', -1],
  ['Anpassen', 'Nach rechts drehen', 'rotation', 1],
] as const)('the button %s > %s changes %s by sign %d', async (group, name, field, sign) => {
  const services = await openBoard([CENTER_TILE]);
  await activateTile('Wortkachel: Weite');

  await press(group);
  await press(name);

  const board = await readBoard(services);
  expect(board.map((tile) => Math.sign(tile[field] - CENTER_TILE[field]))).toEqual([sign]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeServices } from '../dev/services.fake';
import { BOARD_SIZE, type TileTransform } from '../src/domain/boardGeometry';
import type { BoardItem } from '../src/types/board';
import { NEVER_UPDATED } from '../src/types/record';
import { advanceTime, readStores, renderApp } from './renderApp';

type GesturePayload = Record<string, number>;

const INITIAL_PAYLOAD = {
  numberOfPointers: 1,
  translationX: 0,
  translationY: 0,
  scale: 1,
  rotation: 0,
};

/** A word tile whose id is its text, in the centre unless `transform` says otherwise. */
export function createWordTile(text: string, transform: Partial<TileTransform> = {}): BoardItem {
  return {
    ...{ x: 0.5, y: 0.5, scale: 1, rotation: 0, ...transform },
    ...{ id: text, kind: 'word', text, style: 'paper', updatedAt: NEVER_UPDATED },
  };
}

/** Jest has no layout, so the stage is told its size. */
export async function layOutStage(size = BOARD_SIZE) {
  fireEvent(screen.getByTestId('board-stage'), 'layout', { nativeEvent: { layout: size } });
  await advanceTime(50);
}

export async function openBoard(board: BoardItem[], services?: FakeServices) {
  const options = { now: '2027-01-12T19:00', scenario: 'preparation', path: '/board' } as const;
  const appServices = await renderApp({ ...options, data: { board }, services });
  if (board.length > 0) await layOutStage();
  return appServices;
}

export async function readBoard(services: FakeServices) {
  return (await readStores(services)).board;
}

/** Selects a tile as a screen reader does. */
export async function activateTile(name: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityTap');
  await advanceTime(50);
}

/**
 * Starts a gesture and leaves it active. The library's `fireGestureHandler` always runs one gesture
 * to its end, so it can neither overlap gestures nor stop in the middle of one.
 */
export async function startGesture(
  name: 'pan' | 'pinch' | 'rotation' | 'tap',
  startPayload: GesturePayload,
) {
  const { handlerTag } = getByGestureTestId(`board-${name}`);
  const emitEvent = async (type: string, payload: GesturePayload) => {
    const event = { handlerTag, ...INITIAL_PAYLOAD, ...startPayload, ...payload };
    await act(async () => DeviceEventEmitter.emit(type, event));
    await advanceTime(50);
  };
  const changeState = (oldState: State, state: State) =>
    emitEvent('onGestureHandlerStateChange', { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    update: (payload: GesturePayload) =>
      emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...payload }),
    end: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}

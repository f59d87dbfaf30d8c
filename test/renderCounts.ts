import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FakeServices } from '../dev/services.fake';
import { AutosaveField } from '../src/components/common';
import { Countdown } from '../src/components/home/Countdown';
import { getChapter } from '../src/content/chapters';
import { createSequence, getItem } from '../src/domain/arrays';
import { JOURNAL_FAMILY } from '../src/storage/partitions';
import { advanceTime, renderApp } from './renderApp';

const SETTLE_DURATION_MS = 1000;

export const EDITORS = {
  wish: { label: 'Wunsch 2', now: '2026-12-15T12:00', scenario: 'drafts', path: '/wishes' },
  answer: {
    label: getItem(getChapter(1).questions, 0).text,
    now: '2026-12-24T19:00',
    scenario: 'sealed',
    path: '/nights/1',
  },
  entry: {
    label: 'Dein Eintrag',
    now: '2026-12-26T19:00',
    scenario: 'midSeason',
    path: '/journal/new',
  },
} as const;

export type EditorName = keyof typeof EDITORS;

/**
 * The elements that received new props during `action`. A component that renders passes new props
 * to its children, so a subtree without such an element has not rendered.
 */
export async function listRenderedElements(action: () => Promise<unknown>) {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(listElements().map((element) => [element, element.props]));
  await action();
  return listElements().filter((element) => element.props !== previousProps.get(element));
}

/** How many of `elements` are descendants of `container`, and how many are not. */
export function countByContainer(elements: ReactTestInstance[], container: ReactTestInstance) {
  const descendants = new Set(container.findAll((element) => element !== container));
  const insideCount = elements.filter((element) => descendants.has(element)).length;
  return { insideCount, outsideCount: elements.length - insideCount };
}

export function countJournalBytesRead({ storage }: FakeServices) {
  return storage.reads
    .flat()
    .filter((key) => key.includes(JOURNAL_FAMILY.prefix))
    .reduce((size, key) => size + Buffer.byteLength(storage.values.get(key) ?? ''), 0);
}

export async function openEditor(name: EditorName) {
  await renderApp(EDITORS[name]);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Counts the rendered elements inside and outside the editor's field. */
export async function measureKeystroke(name: EditorName) {
  await openEditor(name);
  const { label } = EDITORS[name];
  const elements = await listRenderedElements(async () => {
    fireEvent.changeText(screen.getByLabelText(label), 'A');
    await advanceTime(50);
  });
  const fields = screen.UNSAFE_getAllByType(AutosaveField);
  const [field] = fields.filter((candidate) => within(candidate).queryByLabelText(label));
  return countByContainer(elements, field);
}

/** Counts the rendered elements inside and outside the countdown during one second at `path`. */
export async function measureCountdownTick(path: string) {
  await renderApp({ now: '2026-12-15T09:12', scenario: 'drafts', path });
  await advanceTime(SETTLE_DURATION_MS);
  const elements = await listRenderedElements(() => advanceTime(1000));
  return countByContainer(elements, screen.UNSAFE_getByType(Countdown));
}

/** Counts the rendered elements and the writes of `gesture`. */
export async function measureGesture({ storage }: FakeServices, gesture: () => Promise<unknown>) {
  await advanceTime(SETTLE_DURATION_MS);
  storage.writes.length = 0;
  const elements = await listRenderedElements(gesture);
  return { renderCount: elements.length, writeCount: storage.writes.length };
}

/** Tears the slip in twenty steps, to just before the point at which it would be released. */
export async function measureTear() {
  const path = '/nights/3/release';
  const services = await renderApp({ now: '2026-12-26T19:00', scenario: 'sealed', path });
  const events = createSequence(20).map((step) => ({ translationY: 4 * step }));
  const counts = await measureGesture(services, async () => {
    await act(async () => fireGestureHandler(getByGestureTestId('tear'), events));
    await advanceTime(50);
  });
  return { ...counts, hapticCount: services.haptics.played.length };
}

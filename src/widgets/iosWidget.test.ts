import { runInNewContext } from 'node:vm';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetFamily, type WidgetTimelineEntry } from 'expo-widgets';
import { createCycle } from '../domain/cycleLifecycle';
import { getWidgetTimeline } from '../domain/widgetTimeline';
import { updateIosWidget } from './iosWidget';
import type { IosWidgetProps } from './IosWidgetLayout';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('@expo/ui/swift-ui', () => ({}));

const NOW = new Date('2026-12-27T18:01');
const TIMELINE = getWidgetTimeline(createCycle({ startDay: 24, nightOneMonth: 'jan' }, NOW), NOW);

const FAMILIES: WidgetFamily[] = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];

/** Views that the widget extension can draw; it drops any other without an error. */
const VIEW_NAMES =
  'AccessoryWidgetBackground Capsule Circle Ellipse HStack Rectangle Spacer Text VStack ZStack';

const updateTimeline = jest.fn<undefined, [WidgetTimelineEntry<IosWidgetProps>[]]>();

function getEntries() {
  return updateTimeline.mock.lastCall?.[0] ?? [];
}

/** Evaluates the layout as the extension does: from its source, with only SwiftUI in scope. */
function renderLayout(props: unknown, widgetFamily: WidgetFamily, mode = 'fullColor'): string {
  const createElement = (type: string, elementProps: object) => ({ type, props: elementProps });
  const layout = runInNewContext(`(${jest.mocked(createWidget).mock.lastCall?.[1]})`, {
    ...Object.fromEntries(VIEW_NAMES.split(' ').map((name) => [name, name])),
    ...modifiers,
    _jsx: createElement,
    _jsxs: createElement,
  });
  return JSON.stringify(layout(props, { widgetFamily, widgetRenderingMode: mode }));
}

beforeEach(() => {
  (createWidget as jest.Mock).mockReturnValue({ updateTimeline });
  updateIosWidget(TIMELINE);
});

it('hands WidgetKit one dated entry for each timeline entry', () => {
  expect(getEntries().map(({ date }) => date.toISOString())).toEqual(
    TIMELINE.map(({ startsAt }) => startsAt),
  );
});

it('passes neither null nor undefined, which UserDefaults cannot store', () => {
  const serializedEntries = JSON.stringify(getEntries(), (_key, value) => value ?? 'MISSING');
  expect(serializedEntries).not.toContain('MISSING');
});

describe.each(FAMILIES)('%s', (family) => {
  it('links to the night', () => {
    expect(renderLayout(getEntries()[0]?.props, family)).toContain('zwoelfnacht:///nights/4');
  });

  it('renders every entry with its screen reader label', () => {
    for (const { props } of getEntries()) {
      expect(renderLayout(props, family)).toContain(props.content?.label);
    }
  });

  it('renders the placeholder, which has no props', () => {
    expect(renderLayout({}, family)).toContain('containerBackground');
  });
});

it('names the moon instead of drawing it on a tinted home screen', () => {
  const tree = renderLayout(getEntries()[0]?.props, 'systemSmall', 'accented');
  expect(tree).toContain(`"children":"${TIMELINE[0]?.snapshot.moon?.label}"`);
  expect(tree).not.toContain('Ellipse');
});

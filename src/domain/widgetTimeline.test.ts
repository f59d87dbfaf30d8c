import fc from 'fast-check';
import { MOON_PHASE_LABELS } from '../content/labels';
import type { Cycle, CycleChoices } from '../types/cycle';
import { createCycle } from './cycleLifecycle';
import { getNightFacts } from './nightFacts';
import { getCurrentNight } from './season';
import { getWidgetSnapshot, getWidgetTimeline } from './widgetTimeline';
import { encodeWish } from './wishEncoding';
import { openThirteenthWish, sealWishes, setThirteenthNote } from './wishes';

const MARKER = 'Geheimwort';
const CREATED_AT = new Date('2026-12-10T12:00');
const LAST_LAUNCH = '2026-12-24T12:00';
const NOTE = { text: MARKER, updatedAt: CREATED_AT.toISOString() };

function createDraftCycle(choices: Partial<CycleChoices> = {}): Cycle {
  const cycle = createCycle({ startDay: 24, nightOneMonth: 'jan', ...choices }, CREATED_AT);
  return { ...cycle, wishes: { status: 'draft', drafts: Array(13).fill(NOTE) } };
}

function createSealedCycle(): Cycle {
  return sealWishes(createDraftCycle(), CREATED_AT, () => 0);
}

function getSnapshotAt(time: string, cycle: Cycle | null, lastLaunch = LAST_LAUNCH) {
  return getWidgetSnapshot(getWidgetTimeline(cycle, new Date(lastLaunch)), new Date(time));
}

describe('during the nights, without another launch', () => {
  it('shows night 4 on 27 December at 18:01', () => {
    expect(getSnapshotAt('2026-12-27T18:01', createSealedCycle())).toMatchObject({
      overline: 'Vierte Nacht',
      title: 'Ostermond',
      detail: 'Nacht 5 morgen ab\u00A018:00',
      openNightCount: 4,
      path: '/nights/4',
    });
  });

  it('keeps the night until the next opening, which is then today', () => {
    expect(getSnapshotAt('2026-12-27T17:59', createSealedCycle())).toMatchObject({
      overline: 'Dritte Nacht',
      detail: 'Nacht 4 heute ab\u00A018:00',
    });
  });

  it('follows the start evening', () => {
    const cycle = createDraftCycle({ startDay: 25 });
    expect(getSnapshotAt('2026-12-27T18:01', cycle).path).toBe('/nights/3');
  });

  it('follows the month mapping', () => {
    const cycle = createDraftCycle({ nightOneMonth: 'mar' });
    expect(getSnapshotAt('2026-12-24T18:00', cycle).title).toBe('Lenzing');
  });

  it('announces the thirteenth wish in night 12', () => {
    expect(getSnapshotAt('2027-01-04T18:00', createSealedCycle()).detail).toContain('7. Januar');
  });

  it('agrees with the app on night and moon for any earlier launch', () => {
    const cycle = createSealedCycle();
    const createTimes = (min: string, max: string) =>
      fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
    const launches = createTimes('2026-01-07T00:00', '2026-12-24T18:00');
    const times = createTimes('2026-12-24T18:00', '2027-01-05T17:59');
    fc.assert(
      fc.property(launches, times, (launch, time) => {
        const night = getCurrentNight(cycle, time) ?? 0;
        const phase = getNightFacts(cycle, night).moonPhase;
        expect(getWidgetSnapshot(getWidgetTimeline(cycle, launch), time)).toMatchObject({
          path: `/nights/${night}`,
          moon: { phase, label: MOON_PHASE_LABELS[phase] },
        });
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('in preparation', () => {
  const lastLaunch = '2026-06-01T12:00';

  it.each([
    ['2026-11-30T23:59', '24. Dezember'],
    ['2026-12-01T00:00', 'Noch 23 Tage'],
    ['2026-12-22T23:59', 'Noch 2 Tage'],
    ['2026-12-23T00:00', 'Morgen'],
    ['2026-12-24T17:59', 'Heute'],
  ])('shows at %s the title "%s"', (time, expectedTitle) => {
    expect(getSnapshotAt(time, createDraftCycle(), lastLaunch).title).toBe(expectedTitle);
  });

  it('opens the wishes while they are drafts', () => {
    expect(getSnapshotAt(LAST_LAUNCH, createDraftCycle()).path).toBe('/wishes');
  });

  it('opens the preparation once they are sealed', () => {
    expect(getSnapshotAt(LAST_LAUNCH, createSealedCycle()).path).toBe('/preparation');
  });

  it('shows no moon in an entry that outlasts a phase', () => {
    expect(getSnapshotAt('2026-09-01T12:00', createDraftCycle(), lastLaunch).moon).toBeUndefined();
  });
});

describe('after the nights', () => {
  it('withholds the thirteenth wish on 6 January at 23:59', () => {
    expect(getSnapshotAt('2027-01-06T23:59', createSealedCycle()).path).toBe('/');
  });

  it('leads to the thirteenth wish from 7 January', () => {
    expect(getSnapshotAt('2027-01-07T00:00', createSealedCycle()).path).toBe('/wishes/thirteenth');
  });

  it('names the next season once the thirteenth wish is opened', () => {
    const cycle = openThirteenthWish(createSealedCycle(), new Date('2027-01-07T09:00'));
    expect(getSnapshotAt('2027-03-01T12:00', cycle).overline).toBe('Nächte 2027/28');
  });

  it('never mentions a wish that was not sealed', () => {
    const timeline = getWidgetTimeline(createDraftCycle(), new Date(LAST_LAUNCH));
    expect(JSON.stringify(timeline)).not.toContain('Wunsch');
  });

  it.each([
    ['from 1 October', '2027-10-01T00:00', LAST_LAUNCH],
    ['after a skipped season', '2028-03-01T12:00', '2028-03-01T12:00'],
  ])('invites to prepare %s', (_name, time, lastLaunch) => {
    expect(getSnapshotAt(time, createSealedCycle(), lastLaunch).title).toBe('Rauhnächte');
  });
});

describe('timeline', () => {
  it('invites to prepare without a cycle', () => {
    expect(getSnapshotAt(LAST_LAUNCH, null)).toMatchObject({ title: 'Rauhnächte', path: '/' });
  });

  it('starts now and ascends strictly', () => {
    const now = new Date(LAST_LAUNCH);
    const startTimes = getWidgetTimeline(createSealedCycle(), now).map((entry) => entry.startsAt);
    expect(startTimes[0]).toBe(now.toISOString());
    expect(startTimes).toEqual([...new Set(startTimes)].sort());
  });

  it('has at most 70 entries for a launch months ahead', () => {
    const timeline = getWidgetTimeline(createSealedCycle(), new Date('2026-01-10T12:00'));
    expect(timeline.length).toBeLessThanOrEqual(70);
  });

  it('shows the first entry when the clock is set back', () => {
    expect(getSnapshotAt('2026-12-01T12:00', createSealedCycle()).title).toBe('Heute');
  });

  it('holds no user text, plain or encoded', () => {
    const now = new Date('2027-01-07T09:00');
    const { updatedAt } = NOTE;
    const userFields: Partial<Cycle> = {
      nights: {
        1: {
          ritualDone: true,
          taskDone: true,
          answers: { question: NOTE },
          closedAt: null,
          closedLate: false,
          updatedAt,
        },
      },
      monthNotes: { 1: NOTE },
      transition: NOTE,
      checklist: [{ id: 'own', label: MARKER, done: false, updatedAt }],
    };
    const openedCycle = setThirteenthNote(
      openThirteenthWish(createSealedCycle(), now),
      MARKER,
      now,
    );
    const timelines = [createDraftCycle(), createSealedCycle(), openedCycle].map((cycle) =>
      getWidgetTimeline({ ...cycle, ...userFields }, CREATED_AT),
    );
    expect(JSON.stringify(timelines)).not.toContain(MARKER);
    expect(JSON.stringify(timelines)).not.toContain(encodeWish(MARKER));
  });
});

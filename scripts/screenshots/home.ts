import type { Shot } from '../support/shot';

function createHomeShot(name: string, options: Shot['options'], height?: number): Shot {
  return { name: `home-${name}`, route: '/', options, height };
}

export const SHOTS: Shot[] = [
  createHomeShot('preparation', { scenario: 'drafts', now: '2026-12-15T09:12' }),
  createHomeShot('countdown', { scenario: 'midSeason', now: '2026-12-26T15:46', unlocked: '1' }),
  createHomeShot('open', { scenario: 'midSeason', now: '2026-12-29T18:20' }),
  createHomeShot('closed', { scenario: 'midSeason', now: '2026-12-26T00:30' }),
  createHomeShot('deadline', { scenario: 'preparation', now: '2026-12-24T12:00' }),
  createHomeShot('never-sealed', { scenario: 'drafts', now: '2026-12-27T19:00' }),
  createHomeShot('season-end', { scenario: 'midSeason', now: '2027-01-06T12:00' }),
  createHomeShot('thirteenth', { scenario: 'reflection', now: '2027-01-07T09:00' }),
  createHomeShot('sealed', { scenario: 'sealed', now: '2026-12-21T10:00' }, 1400),
  createHomeShot(
    'morning',
    { scenario: 'midSeason', now: '2026-12-31T08:00', unlocked: '1' },
    1400,
  ),
  createHomeShot('missed', { scenario: 'sealed', now: '2026-12-28T14:00' }, 1400),
  createHomeShot('october', { scenario: 'archive', now: '2027-10-02T12:00', unlocked: '1' }, 1400),
  { name: 'more', route: '/more', options: { scenario: 'sealed', now: '2026-12-15T09:12' } },
  {
    name: 'save-failure',
    route: '/preparation',
    options: { scenario: 'sealed', now: '2026-12-15T09:12', storageFailure: '1' },
    prepare: (page) => page.getByRole('checkbox').first().click(),
  },
];

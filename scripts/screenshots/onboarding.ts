import { pressButton } from '../support/preview';
import type { Shot } from '../support/shot';

const options = { scenario: 'empty', now: '2026-12-10T19:00' } as const;

export const SHOTS: Shot[] = [
  { name: 'onboarding-stance', route: '/', options },
  { name: 'onboarding-start', route: '/', options, prepare: (page) => pressButton(page, 'Weiter') },
  {
    name: 'onboarding-start-late',
    route: '/',
    options: { ...options, now: '2026-12-24T19:00' },
    prepare: (page) => pressButton(page, 'Weiter'),
  },
  {
    name: 'onboarding-start-begun',
    route: '/',
    options: { ...options, now: '2026-12-27T14:00' },
    prepare: (page) => pressButton(page, 'Weiter'),
  },
  {
    name: 'onboarding-month',
    route: '/',
    options,
    async prepare(page) {
      await pressButton(page, 'Weiter');
      await pressButton(page, 'Weiter');
    },
  },
];

import type { Authentication, AuthenticationResult } from '../src/services/authentication';

export interface FakeAuthentication extends Authentication {
  /** The result of every prompt. 'unavailable' is a device without a passcode. */
  result: AuthenticationResult;
  promptCount: number;
  isContentHidden: boolean;
}

export function createFakeAuthentication(): FakeAuthentication {
  const fake: FakeAuthentication = {
    result: 'succeeded',
    promptCount: 0,
    isContentHidden: false,

    isAvailable: async () => fake.result !== 'unavailable',

    async authenticate() {
      fake.promptCount += 1;
      return fake.result;
    },

    async setContentHidden(isHidden) {
      fake.isContentHidden = isHidden;
    },
  };
  return fake;
}

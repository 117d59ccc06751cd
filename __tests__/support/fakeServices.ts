import type { Services } from '../../src/services/types';
import { createFakeSpeech } from './fakeSpeech';

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://127.0.0.1',
    appVersion: '1.0.0',
    sessionStorage: { read: async () => null, write: async () => {}, clear: async () => {} },
    location: { getPosition: async () => null },
    speech: createFakeSpeech(),
    push: {
      requestPermission: async () => false,
      getToken: async () => null,
      unregister: async () => {},
      subscribeToTaps: () => () => {},
    },
    getInstallReferrer: async () => null,
    reportCrash: jest.fn(),
    JobMap: null,
    ...overrides,
  };
}

import type {DeviceAuthentication} from '../../src/platform/deviceAuthentication';
import {showSystemPrompt} from './systemPrompt';

const OUTCOMES = {
  'Matching face': 'authenticated',
  'Other face': 'failed',
} as const;

export const deviceAuthentication: DeviceAuthentication = {
  async authenticateOwner(promptMessage) {
    const label = await showSystemPrompt(promptMessage, [
      'Matching face',
      'Other face',
    ]);
    return label ? OUTCOMES[label] : 'cancelled';
  },
};

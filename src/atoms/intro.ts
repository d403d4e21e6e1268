import {z} from 'zod';

import {createDeviceAtom} from './persistedAtom';

export const hasSeenIntroAtom = createDeviceAtom(
  'hasSeenIntro',
  false,
  z.boolean(),
);

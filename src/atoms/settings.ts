import {LANGUAGES} from '@hotar/core';
import {z} from 'zod';

import {createDeviceAtom} from './persistedAtom';

export const INPUT_FORMATS = ['stereo70', 'latLon'] as const;

/** Each field has a fallback, so that a later release can add or change one. */
const settingsSchema = z.object({
  /** `null` follows the phone's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  inputFormat: z.enum(INPUT_FORMATS).catch('stereo70'),
  isCrashReportingEnabled: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type InputFormat = Settings['inputFormat'];

export const settingsAtom = createDeviceAtom<Settings>(
  'settings',
  {language: null, inputFormat: 'stereo70', isCrashReportingEnabled: false},
  settingsSchema,
);

import {MAX_FIX_ACCURACY_M} from '@hotar/core';
import {atom} from 'jotai';

import {devicePositionAtom} from './location';

/** On again at every launch, so that it is never off without the user remembering why. */
export const isSnappingEnabledAtom = atom(true);

/** Whether the current fix is too inaccurate to record. */
export const isFixPoorAtom = atom(
  get => (get(devicePositionAtom)?.accuracyM ?? 0) > MAX_FIX_ACCURACY_M,
);

import {
  captureVertex,
  classifyTrackStep,
  type GpsFix,
  isFixRecordable,
} from '@hotar/core';
import {useStore} from 'jotai';
import {type Dispatch, useEffect, useRef, useState} from 'react';

import {devicePositionAtom} from '@/atoms/location';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';

import type {EditorAction} from './editorReducer';

export type WalkStatus = 'off' | 'walking' | 'paused';

/** Feeds each recordable fix to the editor while the user walks along the boundary. */
export function useBoundaryWalk(dispatch: Dispatch<EditorAction>) {
  const store = useStore();
  const isScreenActive = useIsScreenActive();
  const [status, setStatus] = useState<WalkStatus>('off');
  const previousFix = useRef<GpsFix | null>(null);

  useEffect(() => {
    if (status !== 'walking' || !isScreenActive) {
      return;
    }
    // A fix from before this effect means that the app was in the background in between.
    let wasInterrupted = previousFix.current !== null;

    const recordFix = () => {
      const fix = store.get(devicePositionAtom);
      const nowMs = Date.now();
      if (!fix || !isFixRecordable(fix, nowMs)) {
        return;
      }
      const step =
        previousFix.current &&
        classifyTrackStep(previousFix.current, fix, wasInterrupted);
      const {vertex} = captureVertex({
        position: fix,
        source: 'gps',
        accuracyM: fix.accuracyM,
        deviceFix: fix,
        nowMs,
      });
      if (vertex && step !== 'jump') {
        previousFix.current = fix;
        wasInterrupted = false;
        dispatch({
          type: 'addTrackSample',
          sample: vertex,
          isAfterGap: step === 'gap',
        });
      }
    };

    if (!wasInterrupted) {
      recordFix();
    }
    return store.sub(devicePositionAtom, recordFix);
  }, [status, isScreenActive, store, dispatch]);

  return {
    status,
    /** Also resumes. The distance covered during a pause is an intended straight edge. */
    start() {
      previousFix.current = null;
      dispatch({type: 'startTrack'});
      setStatus('walking');
    },
    pause: () =>
      setStatus(current => (current === 'walking' ? 'paused' : current)),
    finish() {
      dispatch({type: 'finishTrack'});
      setStatus('off');
    },
  };
}

import {
  averageFixes,
  AVERAGING_DURATION_MS,
  type CapturedVertex,
  captureVertex,
  type GpsFix,
  isFixRecordable,
  selectWindowFixes,
} from '@hotar/core';
import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {devicePositionAtom} from '@/atoms/location';
import {useServices} from '@/services';

import {useIsScreenActive} from './useIsScreenActive';

export type RecordingFailure = 'moved' | 'no_fix' | 'interrupted';

export type RecordingState =
  | {status: 'waiting'}
  | {status: 'averaging'; startMs: number; fixCount: number}
  | {status: 'failed'; failure: RecordingFailure};

export interface GpsRecording {
  /** `null` when no recording is in progress. */
  state: RecordingState | null;
  start: (onRecorded: (vertex: CapturedVertex) => void) => void;
  retry: () => void;
  cancel: () => void;
}

function createAveragedVertex(
  fixes: GpsFix[],
  endMs: number,
): CapturedVertex | RecordingFailure {
  const result = averageFixes(fixes, endMs);
  if (result.status !== 'averaged') {
    return result.status;
  }
  const {position, accuracyM, lastFix} = result;
  return (
    captureVertex({
      position,
      accuracyM,
      source: 'gps',
      deviceFix: lastFix,
      nowMs: endMs,
    }).vertex ?? 'moved'
  );
}

/** Waits for a recordable fix, then averages the fixes of the next 10 s into a vertex. */
export function useGpsRecording(): GpsRecording {
  const store = useStore();
  const {vibration} = useServices();
  const isScreenActive = useIsScreenActive();
  const [request, setRequest] = useState<{
    onRecorded: (vertex: CapturedVertex) => void;
  } | null>(null);
  const [state, setState] = useState<RecordingState>({status: 'waiting'});
  const isRunning = request !== null && state.status !== 'failed';

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    if (!isScreenActive) {
      setState({status: 'failed', failure: 'interrupted'});
      return;
    }
    const fixes: GpsFix[] = [];
    let startMs: number | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const finishRecording = (endMs: number) => {
      // A fix that arrived before the next render would overwrite the outcome.
      unsubscribe();
      const result = createAveragedVertex(fixes, endMs);
      if (typeof result === 'string') {
        setState({status: 'failed', failure: result});
      } else {
        setRequest(null);
        vibration.vibrate();
        request.onRecorded(result);
      }
    };
    const collectFix = () => {
      const fix = store.get(devicePositionAtom);
      const nowMs = Date.now();
      if (!fix || !isFixRecordable(fix, nowMs)) {
        return;
      }
      startMs ??= nowMs;
      const endMs = startMs + AVERAGING_DURATION_MS;
      timer ??= setTimeout(() => finishRecording(endMs), AVERAGING_DURATION_MS);
      fixes.push(fix);
      setState({
        status: 'averaging',
        startMs,
        fixCount: selectWindowFixes(fixes, endMs).length,
      });
    };

    collectFix();
    const unsubscribe = store.sub(devicePositionAtom, collectFix);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isRunning, isScreenActive, request, store, vibration]);

  return {
    state: request && state,
    start(onRecorded) {
      setState({status: 'waiting'});
      setRequest({onRecorded});
    },
    retry: () => setState({status: 'waiting'}),
    cancel: () => setRequest(null),
  };
}

import type {CaptureError} from '@hotar/core';
import {useEffect, useState} from 'react';

const DISPLAY_DURATION_MS = 8000;

/** The outcome of the user's last action on a measuring screen. */
export type MeasureFeedback =
  | CaptureError
  | {
      code:
        | 'digitizing_off'
        | 'too_many_vertices'
        | 'ring_already_closed'
        | 'order_fixed'
        | 'point_placed';
    }
  | {
      code:
        | 'duplicate_vertex'
        | 'vertex_added'
        | 'vertex_added_to_ring'
        | 'vertex_moved'
        | 'vertex_snapped'
        | 'vertex_deleted';
      index: number;
    };

export function useMeasureFeedback() {
  const [feedback, setFeedback] = useState<MeasureFeedback | null>(null);

  useEffect(() => {
    if (feedback) {
      const timer = setTimeout(() => setFeedback(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [feedback]);

  return {feedback, setFeedback};
}

import type {CapturedVertex, LatLon} from '@hotar/core';

import {useDigitizeMode} from '@/hooks/useDigitizeMode';
import {useDigitizer} from '@/hooks/useDigitizer';
import type {DraftHandle} from '@/hooks/useDraft';
import {useGpsRecording} from '@/hooks/useGpsRecording';
import type {MapCameraController} from '@/hooks/useMapCamera';
import {useMeasureFeedback} from '@/hooks/useMeasureFeedback';

/** Each recording or accepted tap replaces the draft's only vertex. */
export function usePointEditor(
  {updateDraft}: DraftHandle,
  camera: MapCameraController,
) {
  const recording = useGpsRecording();
  const digitizePosition = useDigitizer();
  const {feedback, setFeedback} = useMeasureFeedback();
  const {isDigitizing, stopDigitizing, toggleDigitizing} = useDigitizeMode({
    clearFeedback: () => setFeedback(null),
    showPosition: camera.recenter,
  });

  function placeVertex(vertex: CapturedVertex) {
    updateDraft({vertices: [vertex]});
    setFeedback({code: 'point_placed'});
  }

  return {
    recording,
    feedback,
    isDigitizing,
    recordPoint() {
      stopDigitizing();
      camera.recenter();
      recording.start(placeVertex);
    },
    toggleDigitizing,
    handleMapPress(position: LatLon) {
      if (!isDigitizing) {
        setFeedback({code: 'digitizing_off'});
        return;
      }
      const {vertex, error} = digitizePosition(position);
      if (vertex) {
        placeVertex(vertex);
      } else {
        setFeedback(error);
      }
    },
  };
}

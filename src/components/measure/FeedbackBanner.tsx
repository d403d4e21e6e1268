import {
  formatDistance,
  formatLength,
  type Language,
  MAX_DEVICE_DISTANCE_M,
} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {shadows} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {MeasureFeedback} from '@/hooks/useMeasureFeedback';
import {useLanguage} from '@/i18n/useLanguage';

import {Notice} from '../Notice';
import type {Tone} from '../tones';

const FEEDBACK_TONES: Record<MeasureFeedback['code'], Tone> = {
  no_fresh_fix: 'error',
  outside_romania: 'error',
  too_far: 'error',
  too_many_vertices: 'error',
  digitizing_off: 'info',
  duplicate_vertex: 'info',
  ring_already_closed: 'info',
  order_fixed: 'success',
  point_placed: 'success',
  vertex_added: 'success',
  vertex_added_to_ring: 'success',
  vertex_deleted: 'success',
  vertex_moved: 'success',
  vertex_snapped: 'success',
};

/** A distance just over the limit gets a decimal, so that it does not read as the limit itself. */
function formatRefusedDistance(distanceM: number, language: Language) {
  return distanceM < MAX_DEVICE_DISTANCE_M + 1
    ? formatLength(Math.ceil(distanceM * 10) / 10, language)
    : formatDistance(distanceM, language);
}

/** Floats over the map, and lets taps through to it. */
export function FeedbackBanner({feedback}: {feedback: MeasureFeedback}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const tone = FEEDBACK_TONES[feedback.code];
  const message = t(`measure.feedback.${feedback.code}`, {
    number: 'index' in feedback ? feedback.index + 1 : undefined,
    distance:
      'distanceM' in feedback
        ? formatRefusedDistance(feedback.distanceM, language)
        : undefined,
  });
  // `Notice` announces errors itself.
  useAnnouncement(tone === 'error' ? null : message);

  return (
    <View
      pointerEvents="none"
      className="self-stretch rounded-xl"
      style={shadows.floating}>
      <Notice tone={tone} message={message} />
    </View>
  );
}

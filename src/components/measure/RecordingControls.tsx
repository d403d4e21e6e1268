import {AVERAGING_DURATION_MS} from '@hotar/core';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {colors} from '@/constants/theme';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {RecordingState} from '@/hooks/useGpsRecording';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {CountdownRing} from './CountdownRing';

interface RecordingControlsProps {
  state: RecordingState;
  onRetry: () => void;
  onCancel: () => void;
}

/** Replaces the panel's buttons while a GPS recording waits, runs or has failed. */
export function RecordingControls({
  state,
  onRetry,
  onCancel,
}: RecordingControlsProps) {
  const {t} = useTranslation();
  const title =
    state.status === 'failed' ? null : t(`measure.recording.${state.status}`);
  useAnnouncement(title);

  if (state.status === 'failed') {
    return (
      <>
        <Notice
          tone="error"
          message={t(`measure.recording.${state.failure}`)}
        />
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            label={t('common.retry')}
            onPress={onRetry}
          />
          <Button
            className="flex-1"
            variant="outline"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-3.5">
        {state.status === 'averaging' ? (
          <CountdownRing
            startMs={state.startMs}
            durationMs={AVERAGING_DURATION_MS}
            accessibilityLabel={t('measure.recording.progress')}
          />
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.brand[50]}
            style={{width: 56}}
          />
        )}
        <View className="flex-1">
          <AppText variant="header">{title}</AppText>
          <AppText variant="secondary" isNumeric>
            {state.status === 'averaging'
              ? t('measure.recording.fixCount', {count: state.fixCount})
              : t('measure.recording.waitingHint')}
          </AppText>
        </View>
      </View>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

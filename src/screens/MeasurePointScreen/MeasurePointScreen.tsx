import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {LocationNotice} from '@/components/map/LocationNotice';
import {MapFrame} from '@/components/map/MapFrame';
import {OwnItemsLayer} from '@/components/map/OwnItemsLayer';
import {PinMarker} from '@/components/map/PinMarker';
import {CaptureButtons} from '@/components/measure/CaptureButtons';
import {DeviceRangeCircle} from '@/components/measure/DeviceRangeCircle';
import {DigitizeHint} from '@/components/measure/DigitizeHint';
import {FeedbackBanner} from '@/components/measure/FeedbackBanner';
import {LeaveDraftSheet} from '@/components/measure/LeaveDraftSheet';
import {MeasureTopBar} from '@/components/measure/MeasureTopBar';
import {PoorFixNotice} from '@/components/measure/PoorFixNotice';
import {RecordingControls} from '@/components/measure/RecordingControls';
import {Notice} from '@/components/Notice';
import {MEASURING_ZOOM} from '@/constants/measure';
import {useCanMeasure} from '@/hooks/useCanMeasure';
import {useDraft} from '@/hooks/useDraft';
import {useDraftExit} from '@/hooks/useDraftExit';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useMapCamera} from '@/hooks/useMapCamera';
import type {ScreenProps} from '@/navigation/routeParams';

import {PointReadout} from './components/PointReadout';
import {usePointEditor} from './usePointEditor';

export function MeasurePointScreen({route}: ScreenProps<'MeasurePoint'>) {
  const {t} = useTranslation();
  const draftHandle = useDraft('point', route.params);
  const {draft, hasStorageFailed} = draftHandle;
  const camera = useMapCamera({
    initialPoints: draft.vertices,
    followZoom: MEASURING_ZOOM,
  });
  const editor = usePointEditor(draftHandle, camera);
  const exit = useDraftExit(draftHandle);
  const canMeasure = useCanMeasure();
  const {recording, feedback, isDigitizing} = editor;
  const [vertex] = draft.vertices;
  useKeepAwake(recording.state !== null);

  const buttons = (
    <>
      {canMeasure && (
        <CaptureButtons
          isPrimary={!vertex}
          isDigitizing={isDigitizing}
          onRecord={editor.recordPoint}
          onToggleDigitizing={editor.toggleDigitizing}
        />
      )}
      {vertex && (
        <Button
          variant={canMeasure ? 'primary' : 'outline'}
          icon={Check}
          label={t(draft.editedItem ? 'common.done' : 'common.save')}
          onPress={exit.openForm}
        />
      )}
    </>
  );

  return (
    <>
      <MapFrame
        camera={camera}
        topBar={<MeasureTopBar />}
        pills={isDigitizing && <DigitizeHint />}
        banner={feedback && <FeedbackBanner feedback={feedback} />}
        onMapPress={
          canMeasure && !recording.state ? editor.handleMapPress : undefined
        }
        panel={
          <>
            {hasStorageFailed && (
              <Notice tone="error" message={t('measure.storageFailed')} />
            )}
            <PointReadout vertex={vertex} />
            {!recording.state && <LocationNotice />}
            <PoorFixNotice activity={isDigitizing ? 'digitizing' : 'idle'} />
            {canMeasure && !vertex && !recording.state && !isDigitizing && (
              <AppText variant="secondary">{t('measure.point.hint')}</AppText>
            )}
          </>
        }
        panelFooter={
          recording.state ? (
            <RecordingControls
              state={recording.state}
              onRetry={recording.retry}
              onCancel={recording.cancel}
            />
          ) : (
            buttons
          )
        }>
        <OwnItemsLayer
          isMuted
          viewport={camera.viewport}
          excludedItemId={draft.id}
        />
        <DeviceRangeCircle metersPerDp={camera.viewport?.metersPerDp} />
        {vertex && <PinMarker position={vertex} testID="measured-point" />}
      </MapFrame>
      <LeaveDraftSheet draft={draft} exit={exit} />
    </>
  );
}

import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {CaptureButtons} from '@/components/measure/CaptureButtons';
import {RecordingControls} from '@/components/measure/RecordingControls';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import {useCanMeasure} from '@/hooks/useCanMeasure';
import {useDisclosure} from '@/hooks/useDisclosure';

import type {ParcelEditor} from '../useParcelEditor';
import {WalkControls} from './WalkControls';

interface ParcelControlsProps {
  editor: ParcelEditor;
  saveLabel: string;
  onSave: () => void;
}

export function ParcelControls({
  editor,
  saveLabel,
  onSave,
}: ParcelControlsProps) {
  const {t} = useTranslation();
  const canMeasure = useCanMeasure();
  const walkSheet = useDisclosure();
  const {recording, walk} = editor;

  if (recording.state) {
    return (
      <RecordingControls
        state={recording.state}
        onRetry={recording.retry}
        onCancel={recording.cancel}
      />
    );
  }
  if (walk.status !== 'off') {
    return (
      <WalkControls
        isPaused={walk.status === 'paused'}
        onPause={walk.pause}
        onResume={editor.startWalk}
        onFinish={walk.finish}
      />
    );
  }
  const saveButton = (
    <Button
      className="shrink-0 grow gap-1.5 px-2"
      variant="outline"
      icon={Check}
      label={saveLabel}
      isDisabled={!editor.canSave}
      onPress={onSave}
    />
  );
  if (!canMeasure) {
    return (
      editor.vertices.length > 0 && (
        <View className="flex-row">{saveButton}</View>
      )
    );
  }
  return (
    <>
      <CaptureButtons
        isDigitizing={editor.isDigitizing}
        onRecord={() => editor.recordVertex(null)}
        onToggleDigitizing={editor.toggleDigitizing}
      />
      <View className="flex-row gap-2">
        <Button
          className="flex-auto gap-1.5 px-2"
          variant="outline"
          icon={Footprints}
          label={t('measure.walk.title')}
          onPress={walkSheet.open}
        />
        {saveButton}
      </View>
      <ConfirmSheet
        isOpen={walkSheet.isOpen}
        onClose={walkSheet.close}
        onConfirm={() => {
          walkSheet.close();
          editor.startWalk();
        }}
        title={t('measure.walk.title')}
        message={t('measure.walk.introduction')}
        confirmLabel={t('measure.walk.start')}
      />
    </>
  );
}

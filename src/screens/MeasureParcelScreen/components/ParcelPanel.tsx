import {useTranslation} from 'react-i18next';

import {LocationNotice} from '@/components/map/LocationNotice';
import {PoorFixNotice} from '@/components/measure/PoorFixNotice';
import {Notice} from '@/components/Notice';
import {useCanMeasure} from '@/hooks/useCanMeasure';

import type {ParcelEditor} from '../useParcelEditor';
import {EditBar} from './EditBar';
import {GapNotice} from './GapNotice';
import {RingStatus} from './RingStatus';

interface ParcelPanelProps {
  editor: ParcelEditor;
  hasStorageFailed: boolean;
  onOpenVertexOptions: () => void;
}

export function ParcelPanel({
  editor,
  hasStorageFailed,
  onOpenVertexOptions,
}: ParcelPanelProps) {
  const {t} = useTranslation();
  const canMeasure = useCanMeasure();
  const {vertices, selectedIndex, insertionIndex, isCapturing} = editor;
  const captureActivity = editor.isDigitizing ? 'digitizing' : 'idle';

  return (
    <>
      {hasStorageFailed && (
        <Notice tone="error" message={t('measure.storageFailed')} />
      )}
      {selectedIndex !== null && !isCapturing && (
        <EditBar
          title={t('measure.vertex.name', {number: selectedIndex + 1})}
          hint={t('measure.vertex.dragHint')}
          action={{
            label: t('measure.vertex.options'),
            onPress: onOpenVertexOptions,
          }}
          onClose={() => editor.selectVertex(null)}
        />
      )}
      {insertionIndex !== null && !isCapturing && (
        <EditBar
          title={t('measure.vertex.inserting', {number: insertionIndex})}
          hint={t('measure.vertex.insertingHint')}
          onClose={() => editor.setInsertionIndex(null)}
        />
      )}
      {!editor.recording.state && <LocationNotice />}
      <PoorFixNotice
        activity={
          editor.walk.status === 'walking' ? 'walking' : captureActivity
        }
      />
      <GapNotice editor={editor} />
      {(canMeasure || vertices.length > 0) && <RingStatus editor={editor} />}
    </>
  );
}

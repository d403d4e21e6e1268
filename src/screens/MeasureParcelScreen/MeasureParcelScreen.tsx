import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/IconButton';
import {MapFrame} from '@/components/map/MapFrame';
import {OwnItemsLayer} from '@/components/map/OwnItemsLayer';
import {PublicParcelLayer} from '@/components/map/PublicParcelLayer';
import {DeviceRangeCircle} from '@/components/measure/DeviceRangeCircle';
import {DigitizeHint} from '@/components/measure/DigitizeHint';
import {FeedbackBanner} from '@/components/measure/FeedbackBanner';
import {LeaveDraftSheet} from '@/components/measure/LeaveDraftSheet';
import {MeasureTopBar} from '@/components/measure/MeasureTopBar';
import {useCanMeasure} from '@/hooks/useCanMeasure';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useDraft} from '@/hooks/useDraft';
import {useDraftExit} from '@/hooks/useDraftExit';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import type {ScreenProps} from '@/navigation/routeParams';

import {DraftLayer} from './components/DraftLayer';
import {DragHandle} from './components/DragHandle';
import {ParcelControls} from './components/ParcelControls';
import {ParcelPanel} from './components/ParcelPanel';
import {VertexListSheet} from './components/VertexListSheet';
import {VertexOptionsSheet} from './components/VertexOptionsSheet';
import {useParcelEditor} from './useParcelEditor';
import {useVertexDrag} from './useVertexDrag';

export function MeasureParcelScreen({route}: ScreenProps<'MeasureParcel'>) {
  const {t} = useTranslation();
  const draftHandle = useDraft('parcel', route.params);
  const {draft, hasStorageFailed} = draftHandle;
  const editor = useParcelEditor(draftHandle);
  const drag = useVertexDrag(editor);
  const exit = useDraftExit(draftHandle);
  const canMeasure = useCanMeasure();
  const listSheet = useDisclosure();
  const optionsSheet = useDisclosure();
  const {camera, feedback, selectedIndex, isCapturing} = editor;
  useKeepAwake(isCapturing);

  return (
    <>
      <MapFrame
        camera={camera}
        topBar={
          <MeasureTopBar>
            <IconButton
              variant="floating"
              icon={Undo2}
              accessibilityLabel={t('measure.undo')}
              isDisabled={!editor.canUndo}
              onPress={editor.undoEdit}
            />
          </MeasureTopBar>
        }
        pills={editor.isDigitizing && <DigitizeHint />}
        banner={feedback && <FeedbackBanner feedback={feedback} />}
        sideButtons={
          <>
            {editor.canRedo && (
              <IconButton
                variant="floating"
                icon={Redo2}
                accessibilityLabel={t('measure.redo')}
                onPress={editor.redoEdit}
              />
            )}
            {!isCapturing && (
              <IconButton
                variant="floating"
                icon={ListOrdered}
                accessibilityLabel={t('measure.list.title')}
                onPress={listSheet.open}
              />
            )}
          </>
        }
        overlay={
          drag.handlePoint &&
          !isCapturing && (
            <DragHandle
              point={drag.handlePoint}
              onDrag={drag.updateDrag}
              onDrop={drag.finishDrag}
              onCancel={drag.cancelDrag}
            />
          )
        }
        areGesturesEnabled={!drag.isDragging}
        onCameraMoveStart={drag.hideHandle}
        onMapPress={
          canMeasure && !isCapturing ? editor.handleMapPress : undefined
        }
        panel={
          <ParcelPanel
            editor={editor}
            hasStorageFailed={hasStorageFailed}
            onOpenVertexOptions={optionsSheet.open}
          />
        }
        panelFooter={
          <ParcelControls
            editor={editor}
            saveLabel={t(draft.editedItem ? 'common.done' : 'common.save')}
            onSave={exit.openForm}
          />
        }>
        <PublicParcelLayer parcels={editor.publicParcels} />
        <OwnItemsLayer
          isMuted
          viewport={camera.viewport}
          excludedItemId={draft.id}
        />
        <DeviceRangeCircle
          vertices={editor.vertices}
          metersPerDp={camera.viewport?.metersPerDp}
        />
        <DraftLayer editor={editor} dragPosition={drag.previewPosition} />
      </MapFrame>
      <VertexListSheet
        vertices={editor.vertices}
        isOpen={listSheet.isOpen}
        onClose={listSheet.close}
        onSelect={index => {
          listSheet.close();
          editor.selectVertex(index);
          optionsSheet.open();
        }}
      />
      {selectedIndex !== null && (
        <VertexOptionsSheet
          editor={editor}
          index={selectedIndex}
          isOpen={optionsSheet.isOpen}
          onClose={optionsSheet.close}
        />
      )}
      <LeaveDraftSheet draft={draft} exit={exit} />
    </>
  );
}

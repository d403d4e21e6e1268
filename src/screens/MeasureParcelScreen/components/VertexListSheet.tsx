import type {CapturedVertex} from '@hotar/core';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {BottomSheet} from '@/components/modals/BottomSheet';
import {VirtualList} from '@/components/VirtualList';

import {SnappingSwitch} from './SnappingSwitch';
import {VertexRow} from './VertexRow';

const CONTENT_STYLE = {paddingHorizontal: 20, paddingBottom: 16};

interface VertexListSheetProps {
  vertices: readonly CapturedVertex[];
  isOpen: boolean;
  onClose: () => void;
  onSelect: (index: number) => void;
}

/** Gives access to every vertex without the map, including those whose markers are thinned out. */
export function VertexListSheet({
  vertices,
  onSelect,
  ...sheetProps
}: VertexListSheetProps) {
  const {t} = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      title={t('measure.list.title')}
      isScrollable={false}>
      <VirtualList
        data={vertices}
        extraData={vertices}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={SnappingSwitch}
        ListEmptyComponent={
          <EmptyState
            icon={MapPinPlus}
            title={t('measure.list.empty')}
            message={t('measure.list.emptyHint')}
          />
        }
        renderItem={({index}) => (
          <VertexRow
            vertices={vertices}
            index={index}
            onPress={() => onSelect(index)}
          />
        )}
      />
    </BottomSheet>
  );
}

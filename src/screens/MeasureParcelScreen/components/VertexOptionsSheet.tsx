import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Satellite from 'lucide-react-native/icons/satellite';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {isFixPoorAtom} from '@/atoms/measure';
import {MenuSheet} from '@/components/modals/MenuSheet';
import {useCanMeasure} from '@/hooks/useCanMeasure';

import type {ParcelEditor} from '../useParcelEditor';

interface VertexOptionsSheetProps {
  editor: ParcelEditor;
  index: number;
  isOpen: boolean;
  onClose: () => void;
}

export function VertexOptionsSheet({
  editor,
  index,
  ...sheetProps
}: VertexOptionsSheetProps) {
  const {t} = useTranslation();
  const canMeasure = useCanMeasure();
  const canRecord = !useAtomValue(isFixPoorAtom) && canMeasure;

  return (
    <MenuSheet
      {...sheetProps}
      title={t('measure.vertex.name', {number: index + 1})}
      actions={[
        {
          icon: Satellite,
          title: t('measure.vertex.remeasure'),
          subtitle: t(
            canRecord
              ? 'measure.vertex.remeasureHint'
              : 'measure.vertex.needsGps',
          ),
          isDisabled: !canRecord,
          onPress: () => editor.recordVertex(index),
        },
        {
          icon: Plus,
          title: t('measure.vertex.insert'),
          subtitle: t(
            canMeasure
              ? 'measure.vertex.insertHint'
              : 'measure.vertex.needsGps',
          ),
          isDisabled: !canMeasure,
          onPress: () => editor.setInsertionIndex(index + 1),
        },
        {
          icon: Trash,
          title: t('measure.vertex.delete'),
          isDestructive: true,
          onPress: () => editor.deleteVertex(index),
        },
      ]}
    />
  );
}

import {useAtomValue} from 'jotai';
import Pointer from 'lucide-react-native/icons/pointer';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import Satellite from 'lucide-react-native/icons/satellite';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isFixPoorAtom} from '@/atoms/measure';

import {Button} from '../Button';
import {mergeClasses} from '../mergeClasses';

interface CaptureButtonsProps {
  /** False when another button on the screen is the filled one. */
  isPrimary?: boolean;
  isDigitizing: boolean;
  onRecord: () => void;
  onToggleDigitizing: () => void;
}

/** On a fix that is too poor to record, Digitize becomes the filled button. */
export function CaptureButtons({
  isPrimary = true,
  isDigitizing,
  onRecord,
  onToggleDigitizing,
}: CaptureButtonsProps) {
  const {t} = useTranslation();
  const isFixPoor = useAtomValue(isFixPoorAtom);

  return (
    <View className="flex-row gap-2">
      <Button
        className="flex-[6] gap-1.5 px-2"
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={Satellite}
        label={t('measure.recordGps')}
        isDisabled={isFixPoor}
        onPress={onRecord}
      />
      <Button
        className={mergeClasses(
          'flex-[5] gap-1.5 px-2',
          isDigitizing && 'border-2 border-brand-50 px-1.5',
        )}
        variant={
          isPrimary && isFixPoor && !isDigitizing ? 'primary' : 'secondary'
        }
        icon={isDigitizing ? PointerOff : Pointer}
        label={t(isDigitizing ? 'measure.stop' : 'measure.digitize')}
        accessibilityLabel={
          isDigitizing ? t('measure.stopDigitizing') : undefined
        }
        onPress={onToggleDigitizing}
      />
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {mergeClasses} from '@/components/mergeClasses';

interface StepDotsProps {
  stepIndex: number;
  stepCount: number;
}

export function StepDots({stepIndex, stepCount}: StepDotsProps) {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.intro.progress', {step: stepIndex + 1, stepCount})}
      className="flex-row justify-center gap-1.5">
      {Array.from({length: stepCount}, (_, dotIndex) => (
        <View
          key={dotIndex}
          className={mergeClasses(
            'h-2 rounded-full',
            dotIndex === stepIndex ? 'w-6 bg-brand-50' : 'w-2 bg-gray-30',
          )}
        />
      ))}
    </View>
  );
}

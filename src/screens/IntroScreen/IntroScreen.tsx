import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ScreenFrame} from '@/components/ScreenFrame';

import {IntroArtwork} from './components/IntroArtwork';
import {StepDots} from './components/StepDots';
import {INTRO_STEPS, useIntroSteps} from './useIntroSteps';

export function IntroScreen() {
  const {t} = useTranslation();
  const {step, stepIndex, isLastStep, advance, finish} = useIntroSteps();

  return (
    <ScreenFrame
      footer={
        <Button
          label={t(isLastStep ? 'map.intro.start' : 'map.intro.next')}
          onPress={advance}
        />
      }>
      <View className="min-h-12 flex-row items-center justify-between">
        <AppText variant="title" className="text-brand-50">
          Hotar
        </AppText>
        {!isLastStep && (
          <Button
            variant="text"
            label={t('map.intro.skip')}
            onPress={finish}
            className="-mr-3"
          />
        )}
      </View>
      <IntroArtwork step={step} />
      <StepDots stepIndex={stepIndex} stepCount={INTRO_STEPS.length} />
      <View className="min-h-36 gap-2">
        <AppText variant="title" role="heading" className="text-center">
          {t(`map.intro.${step}.title`)}
        </AppText>
        <AppText className="text-center text-gray-60">
          {t(`map.intro.${step}.message`)}
        </AppText>
      </View>
    </ScreenFrame>
  );
}

import {useSetAtom} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {hasSeenIntroAtom} from '@/atoms/intro';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export const INTRO_STEPS = ['purpose', 'method', 'limits'] as const;

export type IntroStep = (typeof INTRO_STEPS)[number];

export function useIntroSteps() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const setHasSeenIntro = useSetAtom(hasSeenIntroAtom);
  const runGuarded = useGuardedAction();
  const [step, setStep] = useState<IntroStep>('purpose');
  const stepIndex = INTRO_STEPS.indexOf(step);
  const nextStep = INTRO_STEPS[stepIndex + 1];
  useAnnouncement(t(`map.intro.${step}.title`));

  const finish = () => {
    // Navigation comes first, so that full storage cannot hold the user here.
    navigation.reset({routes: [{name: 'Map'}]});
    runGuarded(() => setHasSeenIntro(true));
  };

  return {
    step,
    stepIndex,
    isLastStep: !nextStep,
    advance: () => (nextStep ? setStep(nextStep) : finish()),
    finish,
  };
}

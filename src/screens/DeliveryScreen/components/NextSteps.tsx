import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';
import {NumberedList} from '@/components/NumberedList';
import {Section} from '@/components/Section';

const STEPS = {
  submission: ['reply', 'survey', 'display'],
  pdf: ['print', 'handIn', 'survey', 'display'],
} as const;

const PAPERS = ['deed', 'identity', 'civilStatus'] as const;

export function NextSteps({type}: {type: keyof typeof STEPS}) {
  const {t} = useTranslation();
  return (
    <>
      <Section title={t('delivery.next.title')} className="gap-2">
        <NumberedList
          entries={STEPS[type].map(step => t(`delivery.next.${step}`))}
        />
      </Section>
      <Section title={t('delivery.papers.title')} className="gap-2">
        <NumberedList
          entries={PAPERS.map(paper => t(`delivery.papers.${paper}`))}
        />
      </Section>
      <Notice tone="neutral" message={t('delivery.next.disclaimer')} />
    </>
  );
}

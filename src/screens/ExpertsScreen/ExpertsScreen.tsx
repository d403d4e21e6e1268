import {useTranslation} from 'react-i18next';

import {ExpertList} from '@/components/community/ExpertList';
import {ScreenFrame} from '@/components/ScreenFrame';
import type {ScreenProps} from '@/navigation/routeParams';

import {useExpertDirectory} from './useExpertDirectory';

export function ExpertsScreen({navigation}: ScreenProps<'Experts'>) {
  const {t} = useTranslation();
  const {filter, setFilter, list} = useExpertDirectory();

  return (
    <ScreenFrame title={t('community.experts.title')} isScrollable={false}>
      <ExpertList
        list={list}
        filter={filter}
        onFilterChange={setFilter}
        onExpertPress={expert => navigation.navigate('ExpertDetail', {expert})}
      />
    </ScreenFrame>
  );
}

import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {SearchField} from '@/components/SearchField';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {useTownHallList} from '../useModerationLists';
import {TownHallRow} from './TownHallRow';

const MAX_SEARCH_LENGTH = 80;

export function TownHallsTab() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [search, setSearch] = useState('');
  const list = useTownHallList(search.trim());

  return (
    <>
      <SearchField
        label={t('community.moderation.townHalls.search')}
        value={search}
        onChangeText={setSearch}
        maxLength={MAX_SEARCH_LENGTH}
        className="px-5 pb-2 pt-1"
      />
      <PagedList
        key={search}
        list={list}
        renderRow={townHall => (
          <TownHallRow
            townHall={townHall}
            onPress={() => navigation.navigate('TownHallEditor', {townHall})}
          />
        )}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t('community.moderation.townHalls.noMatch')}
            message={t('community.moderation.townHalls.noMatchHint')}
          />
        }
      />
    </>
  );
}

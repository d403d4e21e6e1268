import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {ScreenFrame} from '@/components/ScreenFrame';
import {SearchField} from '@/components/SearchField';
import {useDisclosure} from '@/hooks/useDisclosure';

import {FilterChips} from './components/FilterChips';
import {ItemList} from './components/ItemList';
import {MeasureSheet} from './components/MeasureSheet';
import {NoItems} from './components/NoItems';
import {useItemList} from './useItemList';

export function MyItemsScreen() {
  const {t} = useTranslation();
  const {entries, isAccountEmpty, filter, updateFilter, clearFilter} =
    useItemList();
  const search = useDisclosure();
  const measureSheet = useDisclosure();

  function closeSearch() {
    updateFilter({query: ''});
    search.close();
  }

  const searchButton = search.isOpen ? (
    <IconButton
      icon={X}
      accessibilityLabel={t('items.list.closeSearch')}
      onPress={closeSearch}
    />
  ) : (
    <IconButton
      icon={Search}
      accessibilityLabel={t('items.list.search')}
      onPress={search.open}
    />
  );

  return (
    <ScreenFrame
      title={t('items.list.title')}
      isScrollable={isAccountEmpty}
      headerTrailing={!isAccountEmpty && searchButton}
      footer={
        !search.isOpen && (
          <Button
            label={t('items.list.measure')}
            icon={Plus}
            onPress={measureSheet.open}
          />
        )
      }>
      {isAccountEmpty ? (
        <NoItems />
      ) : (
        <>
          {search.isOpen && (
            <View className="px-5 pb-1">
              <SearchField
                autoFocus
                label={t('items.list.searchField')}
                value={filter.query}
                onChangeText={query => updateFilter({query})}
              />
            </View>
          )}
          <FilterChips filter={filter} onChange={updateFilter} />
          <ItemList entries={entries} onClearFilter={clearFilter} />
        </>
      )}
      <MeasureSheet isOpen={measureSheet.isOpen} onClose={measureSheet.close} />
    </ScreenFrame>
  );
}

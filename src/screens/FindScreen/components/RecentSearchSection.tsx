import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {FindQuery} from '@/atoms/find';
import {IconButton} from '@/components/IconButton';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useLanguage} from '@/i18n/useLanguage';

import {formatQuery} from '../findForm';
import {useRecentSearches} from '../useRecentSearches';

export function RecentSearchSection({
  onSearch,
}: {
  onSearch: (query: FindQuery) => void;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {recentSearches, removeSearch} = useRecentSearches();

  if (recentSearches.length === 0) {
    return null;
  }
  return (
    <Section title={t('find.recent.title')} className="mt-2 gap-0">
      {recentSearches.map(query => {
        const label = formatQuery(query, language);
        return (
          <View
            key={JSON.stringify(query)}
            className="-mr-3.5 flex-row items-center">
            <ListRow
              icon={History}
              title={label}
              trailing={null}
              onPress={() => onSearch(query)}
              className="min-h-12 flex-1"
            />
            <IconButton
              icon={X}
              accessibilityLabel={t('find.recent.remove', {label})}
              onPress={() => removeSearch(query)}
            />
          </View>
        );
      })}
    </Section>
  );
}

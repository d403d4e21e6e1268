import {formatCompactArea} from '@hotar/core';
import ListPlus from 'lucide-react-native/icons/list-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {ShapeThumbnail} from '@/components/ShapeThumbnail';
import {colors} from '@/constants/theme';
import {useCoordinateLists} from '@/hooks/useCoordinateLists';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {useLanguage} from '@/i18n/useLanguage';

const THUMBNAIL_SIZE = 48;

export function CoordinateListSection() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const {lists} = useCoordinateLists();

  return (
    <Section title={t('find.lists.title')} className="mt-2 gap-0">
      <ListRow
        leading={
          <View className="h-12 w-12 items-center justify-center rounded-xl bg-brand-10">
            <ListPlus size={22} color={colors.brand[60]} />
          </View>
        }
        title={t('find.lists.add')}
        subtitle={t('find.lists.addHint')}
        onPress={() => navigation.navigate('CoordinateList')}
      />
      {lists.map(({id, name, points, areaM2}) => (
        <ListRow
          key={id}
          leading={
            <ShapeThumbnail
              points={areaM2 === null ? [] : points}
              size={THUMBNAIL_SIZE}
            />
          }
          title={name}
          subtitle={
            areaM2 === null
              ? t('find.list.pointCount', {count: points.length})
              : `${formatCompactArea(areaM2, language)} · ${t('common.cornerCount', {count: points.length})}`
          }
          onPress={() => navigation.navigate('CoordinateList', {listId: id})}
        />
      ))}
    </Section>
  );
}

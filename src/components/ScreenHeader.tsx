import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function ScreenHeader({title, trailing}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        variant="header"
        role="heading"
        numberOfLines={2}
        className="flex-1 text-center">
        {title}
      </AppText>
      <View className="min-w-12 items-end">{trailing}</View>
    </View>
  );
}

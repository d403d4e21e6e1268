import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {Touchable} from '@/components/Touchable';
import {colors, shadows} from '@/constants/theme';

interface SearchBarProps {
  text: string;
  onBack: () => void;
  onPress: () => void;
}

/** Floats over the map with the current search. A tap reopens the form. */
export function SearchBar({text, onBack, onPress}: SearchBarProps) {
  const {t} = useTranslation();
  return (
    <View
      style={shadows.floating}
      className="flex-1 flex-row items-center rounded-full bg-white">
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('common.back')}
        onPress={onBack}
      />
      <Touchable
        aria-label={t('find.result.edit', {text})}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 pr-4">
        <AppText numberOfLines={1} className="flex-1 font-medium">
          {text}
        </AppText>
        <Search size={20} color={colors.gray[70]} />
      </Touchable>
    </View>
  );
}

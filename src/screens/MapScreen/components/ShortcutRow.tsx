import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/theme';
import {useStackNavigation} from '@/hooks/useStackNavigation';

const SHORTCUTS = [
  {routeName: 'MyItems', labelKey: 'map.myItems', Icon: Layers},
  {routeName: 'Find', labelKey: 'map.find', Icon: Search},
  {routeName: 'Experts', labelKey: 'map.experts', Icon: BriefcaseBusiness},
] as const;

export function ShortcutRow() {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View className="flex-row">
      {SHORTCUTS.map(({routeName, labelKey, Icon}) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          className="min-h-13 flex-1 items-center justify-center gap-1">
          <Icon size={24} color={colors.gray[70]} />
          <AppText variant="label" className="text-center text-gray-70">
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {mergeClasses} from '@/components/mergeClasses';
import {Touchable} from '@/components/Touchable';

const TABS = ['reports', 'hidden', 'experts', 'townHalls', 'history'] as const;

export type ModerationTab = (typeof TABS)[number];

interface ModerationTabsProps {
  value: ModerationTab;
  onChange: (tab: ModerationTab) => void;
}

export function ModerationTabs({value, onChange}: ModerationTabsProps) {
  const {t} = useTranslation();

  return (
    <View className="mb-2 border-b border-gray-20">
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-3">
        {TABS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            onPress={() => onChange(tab)}
            className={mergeClasses(
              'min-h-12 grow items-center justify-center border-b-2 px-2',
              tab === value ? 'border-brand-50' : 'border-transparent',
            )}>
            <AppText
              variant="secondary"
              className={mergeClasses(
                'font-semibold',
                tab === value && 'text-brand-50',
              )}>
              {t(`community.moderation.tabs.${tab}`)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

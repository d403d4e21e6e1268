import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {colors} from '@/constants/theme';

import {AppText} from '../AppText';
import {ScreenFrame} from '../ScreenFrame';

interface InfoScreenFrameProps {
  title: string;
  sections: {icon: LucideIcon; title: string; text: string}[];
}

/** The layout of a screen of explanations. */
export function InfoScreenFrame({title, sections}: InfoScreenFrameProps) {
  return (
    <ScreenFrame title={title}>
      {/* Focusable, so that a keyboard can scroll content without controls. */}
      <View tabIndex={0} className="gap-6">
        {sections.map(({icon: Icon, ...section}) => (
          <View key={section.title} className="gap-2">
            <View className="flex-row items-center gap-3">
              <View className="h-10 w-10 items-center justify-center rounded-full bg-brand-10">
                <Icon size={20} color={colors.brand[60]} />
              </View>
              <AppText variant="strong" role="heading" className="flex-1">
                {section.title}
              </AppText>
            </View>
            <AppText className="text-gray-70">{section.text}</AppText>
          </View>
        ))}
      </View>
    </ScreenFrame>
  );
}

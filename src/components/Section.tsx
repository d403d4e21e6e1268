import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from './AppText';
import {mergeClasses} from './mergeClasses';

interface SectionProps {
  title: string;
  className?: string;
  children: ReactNode;
}

export function Section({title, className, children}: SectionProps) {
  return (
    <View className={mergeClasses('gap-1', className)}>
      <AppText variant="label" role="heading" className="font-semibold">
        {title}
      </AppText>
      {children}
    </View>
  );
}

import type {Stereo70Point} from '@hotar/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ShapeThumbnail} from '@/components/ShapeThumbnail';

interface RowContentProps {
  points: readonly Stereo70Point[];
  title: string;
  subtitle: string;
  /** Badges. */
  children: ReactNode;
}

export function RowContent({
  points,
  title,
  subtitle,
  children,
}: RowContentProps) {
  return (
    <View className="flex-1 flex-row items-center gap-3.5 py-3.5">
      <ShapeThumbnail points={points} />
      <View className="flex-1 gap-0.5">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
        <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>
      </View>
    </View>
  );
}

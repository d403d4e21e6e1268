import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';

/** One line of chips that scrolls sideways from screen edge to screen edge. */
export function ChipRow({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5">
      {children}
    </ScrollView>
  );
}

import {clsx, type ClassValue} from 'clsx';
import {extendTailwindMerge, validators} from 'tailwind-merge';

import {fonts, textSizes} from '@/constants/theme';

const resolveConflicts = extendTailwindMerge({
  override: {
    classGroups: {
      'font-size': [
        {text: [...Object.keys(textSizes), validators.isArbitraryLength]},
      ],
      'font-weight': [{font: Object.keys(fonts)}],
    },
  },
});

/** Joins class names. Where two set the same property, the later one wins. */
export function mergeClasses(...classValues: ClassValue[]): string {
  return resolveConflicts(clsx(classValues));
}

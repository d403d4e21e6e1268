import {getCountyName} from '@hotar/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import {colors} from '@/constants/theme';
import {useDisclosure} from '@/hooks/useDisclosure';

import {AppText} from '../AppText';
import {FieldError} from '../FieldError';
import {mergeClasses} from '../mergeClasses';
import {CountyPickerSheet} from '../modals/CountyPickerSheet';
import {Touchable} from '../Touchable';
import type {CountyListProps} from './CountyList';

interface CountyFieldProps extends CountyListProps {
  error?: string;
}

/** Shows the chosen county and opens the picker. */
export function CountyField({error, ...listProps}: CountyFieldProps) {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const {selectedCode, onSelectAll} = listProps;
  const placeholder = t(
    onSelectAll ? 'community.county.all' : 'community.county.title',
  );
  const text = selectedCode ? getCountyName(selectedCode) : placeholder;

  return (
    <>
      <Touchable
        aria-label={`${t('community.county.label')}: ${text}`}
        onPress={picker.open}
        className={mergeClasses(
          'min-h-13 flex-row items-center gap-2.5 rounded-xl border border-gray-40 px-3.5',
          error && 'border-2 border-error-60',
        )}>
        <MapPin size={20} color={colors.gray[60]} />
        <AppText className="flex-1">{text}</AppText>
        <ChevronDown size={20} color={colors.gray[60]} />
      </Touchable>
      {error ? <FieldError message={error} /> : null}
      <CountyPickerSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        {...listProps}
      />
    </>
  );
}

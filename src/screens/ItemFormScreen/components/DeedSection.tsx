import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {FormTextField} from '@/components/FormTextField';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/theme';

import type {DetailsControl} from '../detailsSchema';
import {DeedAreaField} from './DeedAreaField';

const REFERENCE_FIELDS = [
  'blockNumber',
  'plotNumber',
  'cadastralNumber',
] as const;
const DEED_FIELDS = [...REFERENCE_FIELDS, 'deedArea'] as const;

interface DeedSectionProps {
  control: DetailsControl;
  measuredAreaM2: number;
}

/** Collapsed unless one of its fields starts with a value or has an error. */
export function DeedSection({control, measuredAreaM2}: DeedSectionProps) {
  const {t} = useTranslation();
  const values = useWatch({control, name: DEED_FIELDS});
  const {errors} = useFormState({control});
  const [isExpanded, setIsExpanded] = useState(values.some(Boolean));
  if (!isExpanded && DEED_FIELDS.some(name => errors[name])) {
    setIsExpanded(true);
  }
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View className="gap-4">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 rounded-xl bg-gray-10 px-4 py-3">
        <View className="flex-1">
          <AppText variant="strong">{t('measure.form.deedSection')}</AppText>
          <AppText variant="secondary">
            {t('measure.form.deedSectionHint')}
          </AppText>
        </View>
        <Chevron size={22} color={colors.gray[70]} />
      </Touchable>
      {isExpanded && (
        <>
          {REFERENCE_FIELDS.map(name => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`measure.form.${name}`)}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          ))}
          <DeedAreaField control={control} measuredAreaM2={measuredAreaM2} />
        </>
      )}
    </View>
  );
}

import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View, type KeyboardTypeOptions} from 'react-native';

import {FormTextField} from '@/components/FormTextField';

import {
  MAX_FIELD_LENGTH,
  type FindFormValues,
  type SearchFormat,
} from '../findForm';

/** Degrees, minutes and seconds need a space, which the decimal pad of iOS lacks. */
const KEYBOARD_TYPES: Record<'stereo70' | 'latLon', KeyboardTypeOptions> = {
  stereo70: 'decimal-pad',
  latLon: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

interface SearchFieldsProps {
  form: UseFormReturn<FindFormValues>;
  format: SearchFormat;
  onEdit: () => void;
  onSubmit: () => void;
}

export function SearchFields({
  form,
  format,
  onEdit,
  onSubmit,
}: SearchFieldsProps) {
  const {t} = useTranslation();
  const sharedProps = {
    control: form.control,
    autoCorrect: false,
    maxLength: MAX_FIELD_LENGTH,
    returnKeyType: 'search' as const,
    onChange: onEdit,
    onSubmitEditing: onSubmit,
  };

  if (format === 'parcelId') {
    return (
      <FormTextField
        {...sharedProps}
        name="parcelId"
        label={t('find.formats.parcelId')}
        hint={t('find.form.parcelIdHint')}
        placeholder={t('find.form.example', {value: '7F3A-91C2-04BE'})}
        autoCapitalize="characters"
      />
    );
  }
  return (
    <View className="gap-3">
      <FormTextField
        {...sharedProps}
        name="north"
        label={t(`find.axes.${format}.north`)}
        placeholder={t('find.form.example', {
          value: t(`find.form.examples.${format}.north`),
        })}
        keyboardType={KEYBOARD_TYPES[format]}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('east')}
      />
      <FormTextField
        {...sharedProps}
        name="east"
        label={t(`find.axes.${format}.east`)}
        placeholder={t('find.form.example', {
          value: t(`find.form.examples.${format}.east`),
        })}
        keyboardType={KEYBOARD_TYPES[format]}
      />
    </View>
  );
}

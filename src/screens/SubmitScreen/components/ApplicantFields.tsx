import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Checkbox} from '@/components/Checkbox';
import {FormTextField} from '@/components/FormTextField';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {ApplicantValues} from '../applicantForm';

interface ApplicantFieldsProps {
  control: Control<ApplicantValues>;
  isPdf: boolean;
}

export function ApplicantFields({control, isPdf}: ApplicantFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="applicantName"
        label={t('delivery.submit.name')}
        placeholder={t('delivery.submit.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      {!isPdf && (
        <FormTextField
          control={control}
          name="cnp"
          label={t('delivery.submit.cnp')}
          placeholder={t('delivery.submit.cnpPlaceholder')}
          keyboardType="number-pad"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('delivery.submit.phone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="postalAddress"
        label={t('delivery.submit.postalAddress')}
        placeholder={t('delivery.submit.postalAddressPlaceholder')}
        autoComplete="street-address"
      />
      {!isPdf && (
        <Controller
          control={control}
          name="consent"
          render={({field, fieldState: {error}}) => (
            <Checkbox
              label={t('delivery.submit.consent')}
              isChecked={field.value}
              onChange={field.onChange}
              error={error?.message && translateReasonCode(t, error.message)}
            />
          )}
        />
      )}
    </>
  );
}

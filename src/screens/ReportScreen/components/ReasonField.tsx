import {REPORT_REASONS} from '@hotar/core';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {FieldError} from '@/components/FieldError';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {ReportFormValues} from '../useReportForm';

export function ReasonField({control}: {control: Control<ReportFormValues>}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'reason'});
  const label = t('community.report.reasonLabel');
  const reasonCode = fieldState.error?.message;

  return (
    <View className="gap-1">
      <AppText variant="label" className="text-gray-70">
        {label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-x-2">
        {REPORT_REASONS.map(reason => (
          <Chip
            key={reason}
            label={t(`community.report.reasons.${reason}`)}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      {reasonCode ? (
        <FieldError message={translateReasonCode(t, reasonCode)} />
      ) : null}
    </View>
  );
}

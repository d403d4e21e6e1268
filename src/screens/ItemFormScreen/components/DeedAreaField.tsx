import {formatArea, formatHectares} from '@hotar/core';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@/components/FormTextField';
import {useLanguage} from '@/i18n/useLanguage';

import {type DetailsControl, parseDeedArea} from '../detailsSchema';

/** A deed area this small next to the measured one was probably typed in hectares. */
const MAX_HECTARE_RATIO = 0.001;

interface DeedAreaFieldProps {
  control: DetailsControl;
  measuredAreaM2: number;
}

/** Echoes the value that it read, since `2.500` could also be a decimal. */
export function DeedAreaField({control, measuredAreaM2}: DeedAreaFieldProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const areaM2 = parseDeedArea(useWatch({control, name: 'deedArea'}));
  const hint =
    areaM2 && areaM2 > measuredAreaM2 * MAX_HECTARE_RATIO
      ? `${formatArea(areaM2, language)} · ${formatHectares(areaM2, language)}`
      : t('measure.form.deedAreaHint');

  return (
    <FormTextField
      control={control}
      name="deedArea"
      label={t('measure.form.deedArea')}
      hint={hint}
      keyboardType="decimal-pad"
    />
  );
}

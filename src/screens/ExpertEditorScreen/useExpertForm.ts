import {zodResolver} from '@hookform/resolvers/zod';
import {COUNTY_CODES, expertFieldsSchema, type ExpertFields} from '@hotar/core';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {z} from 'zod';

import {saveExpert} from '@/generated';
import {useModerationEditor} from '@/hooks/useModerationEditor';

const expertFormSchema = expertFieldsSchema.extend({
  countyCode: z.enum(COUNTY_CODES, 'county_required'),
});

export function useExpertForm(
  expertId: string | undefined,
  initialFields: Partial<ExpertFields>,
) {
  const {t} = useTranslation();
  // Generated once, so that a repeated Save cannot add the expert twice.
  const [id] = useState(() => expertId ?? generateUuid());
  const form = useForm<ExpertFields>({
    resolver: zodResolver(expertFormSchema),
    defaultValues: {
      type: 'surveyor',
      name: '',
      phone: '',
      email: '',
      active: true,
      ...initialFields,
    },
  });
  const editor = useModerationEditor(
    form,
    (client, body) => saveExpert({client, path: {id}, body}),
    t('community.moderation.experts.saved'),
  );
  return {control: form.control, editor};
}

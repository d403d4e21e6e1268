import {zodResolver} from '@hookform/resolvers/zod';
import {emailSchema} from '@hotar/core';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {saveTownHall, type TownHallEntry} from '@/generated';
import {useModerationEditor} from '@/hooks/useModerationEditor';

const townHallFormSchema = z.object({
  email: emailSchema,
  isConfirmed: z.boolean(),
});

export function useTownHallForm({siruta, email, isConfirmed}: TownHallEntry) {
  const {t} = useTranslation();
  const form = useForm<z.infer<typeof townHallFormSchema>>({
    resolver: zodResolver(townHallFormSchema),
    defaultValues: {email: email ?? '', isConfirmed},
  });
  const editor = useModerationEditor(
    form,
    (client, body) => saveTownHall({client, path: {siruta}, body}),
    t('community.moderation.townHalls.saved'),
  );

  // A confirmation holds for one address, so editing the address withdraws it.
  const {watch, setValue} = form;
  useEffect(() => {
    const subscription = watch((_values, {name}) => {
      if (name === 'email') {
        setValue('isConfirmed', false, {shouldDirty: true});
      }
    });
    return subscription.unsubscribe;
  }, [watch, setValue]);

  return {control: form.control, editor};
}

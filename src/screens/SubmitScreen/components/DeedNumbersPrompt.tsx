import {zodResolver} from '@hookform/resolvers/zod';
import {landReferenceSchema} from '@hotar/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {BottomSheet} from '@/components/modals/BottomSheet';
import {Notice} from '@/components/Notice';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useItemActions} from '@/hooks/useItemActions';
import type {Item} from '@/sync/item';

const deedNumbersSchema = z.object({
  blockNumber: landReferenceSchema,
  plotNumber: landReferenceSchema,
});

/** Asks for the tarla and parcelă numbers, by which offices identify land. */
export function DeedNumbersPrompt({item}: {item: Item}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {updateItem} = useItemActions();
  const runGuarded = useGuardedAction();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(deedNumbersSchema),
    values: {
      blockNumber: item.blockNumber ?? '',
      plotNumber: item.plotNumber ?? '',
    },
  });

  const save = handleSubmit(({blockNumber, plotNumber}) => {
    sheet.close();
    runGuarded(() =>
      updateItem(item, {
        blockNumber: blockNumber || null,
        plotNumber: plotNumber || null,
      }),
    );
  });

  if (item.blockNumber && item.plotNumber) {
    return null;
  }
  return (
    <>
      <Notice
        message={t('delivery.deedNumbers.prompt')}
        action={{label: t('delivery.deedNumbers.add'), onPress: sheet.open}}
      />
      <BottomSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('delivery.deedNumbers.add')}
        footer={<Button label={t('common.save')} onPress={save} />}>
        <AppText className="text-gray-70">
          {t('delivery.deedNumbers.hint')}
        </AppText>
        <FormTextField
          control={control}
          name="blockNumber"
          label={t('items.field.blockNumber')}
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="plotNumber"
          label={t('items.field.plotNumber')}
          autoCorrect={false}
        />
      </BottomSheet>
    </>
  );
}

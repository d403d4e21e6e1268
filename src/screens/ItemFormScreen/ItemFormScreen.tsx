import {calculateArea} from '@hotar/core';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {FormTextField} from '@/components/FormTextField';
import {DiscardChangesSheet} from '@/components/modals/DiscardChangesSheet';
import {Notice} from '@/components/Notice';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useDraft} from '@/hooks/useDraft';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {ScreenProps} from '@/navigation/routeParams';

import {DeedSection} from './components/DeedSection';
import {GeometryCard} from './components/GeometryCard';
import {LandUseField} from './components/LandUseField';
import {useItemForm} from './useItemForm';

/** The details of a new or edited item. Saving stores them together with the draft's vertices. */
export function ItemFormScreen({route}: ScreenProps<'ItemForm'>) {
  const {t} = useTranslation();
  const draftHandle = useDraft('parcel', route.params);
  const {draft} = draftHandle;
  const {kind} = draft;
  const {control, saveErrorCode, isGeometryValid, submit, guard, editGeometry} =
    useItemForm(draftHandle);

  return (
    <ScreenFrame
      title={t(
        `measure.form.${kind}.${draft.editedItem ? 'editTitle' : 'title'}`,
      )}
      footer={
        <>
          {saveErrorCode && (
            <Notice
              tone="error"
              message={translateReasonCode(t, saveErrorCode)}
            />
          )}
          {!isGeometryValid && (
            <Notice
              tone="warning"
              message={t(`measure.form.${kind}.invalidGeometry`)}
            />
          )}
          <Button
            label={t(
              draft.editedItem
                ? 'measure.form.saveChanges'
                : `measure.form.${kind}.save`,
            )}
            isDisabled={!isGeometryValid}
            onPress={submit}
          />
        </>
      }>
      <GeometryCard
        draft={draft}
        isValid={isGeometryValid}
        onEdit={editGeometry}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('measure.form.name')}
        placeholder={t(`measure.form.${kind}.namePlaceholder`)}
        returnKeyType="done"
      />
      {kind === 'parcel' && (
        <>
          <LandUseField control={control} />
          <FormTextField
            control={control}
            name="ownerNames"
            label={t('measure.form.ownerNames')}
            hint={t('measure.form.ownerNamesHint')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <DeedSection
            control={control}
            measuredAreaM2={calculateArea(draft.vertices)}
          />
        </>
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('measure.form.note')}
        multiline
      />
      <DiscardChangesSheet guard={guard} />
    </ScreenFrame>
  );
}

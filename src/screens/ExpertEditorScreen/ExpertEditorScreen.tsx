import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {CountyField} from '@/components/community/CountyField';
import {EditorFrame} from '@/components/community/EditorFrame';
import {ExpertTypeChips} from '@/components/community/ExpertTypeChips';
import {FormTextField} from '@/components/FormTextField';
import {SwitchRow} from '@/components/SwitchRow';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import type {ScreenProps} from '@/navigation/routeParams';

import {useExpertForm} from './useExpertForm';

export function ExpertEditorScreen({route}: ScreenProps<'ExpertEditor'>) {
  const {t} = useTranslation();
  const {expertId, initialFields} = route.params;
  const {control, editor} = useExpertForm(expertId, initialFields);

  return (
    <EditorFrame
      editor={editor}
      title={t(
        expertId
          ? 'community.moderation.experts.edit'
          : 'community.moderation.experts.add',
      )}>
      <Controller
        control={control}
        name="type"
        render={({field}) => (
          <ExpertTypeChips value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('community.moderation.experts.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View className="gap-1.5">
        <AppText variant="label" aria-hidden className="text-gray-70">
          {t('community.county.label')}
        </AppText>
        <Controller
          control={control}
          name="countyCode"
          render={({field, fieldState: {error}}) => (
            <CountyField
              selectedCode={field.value ?? null}
              onSelect={field.onChange}
              error={error?.message && translateReasonCode(t, error.message)}
            />
          )}
        />
      </View>
      <FormTextField
        control={control}
        name="phone"
        label={t('community.experts.phone')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="email"
        label={t('community.experts.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="active"
        render={({field}) => (
          <SwitchRow
            title={t('community.moderation.experts.active')}
            subtitle={t('community.moderation.experts.activeHint')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </EditorFrame>
  );
}

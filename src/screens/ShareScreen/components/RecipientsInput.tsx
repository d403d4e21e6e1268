import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {IconButton} from '@/components/IconButton';
import {TextField} from '@/components/TextField';
import {translateReasonCode} from '@/i18n/translateReasonCode';

import type {RecipientsField} from '../useRecipients';

export function RecipientsInput({field}: {field: RecipientsField}) {
  const {t} = useTranslation();
  return (
    <View className="gap-1">
      <TextField
        label={t('delivery.share.recipients')}
        hint={t('delivery.share.recipientsHint')}
        error={
          field.errorCode ? translateReasonCode(t, field.errorCode) : undefined
        }
        value={field.text}
        onChangeText={field.changeText}
        onSubmitEditing={field.commitText}
        submitBehavior="submit"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          field.text !== '' && (
            <IconButton
              icon={Plus}
              accessibilityLabel={t('delivery.share.add')}
              onPress={field.commitText}
            />
          )
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {field.recipients.map(email => (
          <Chip
            key={email}
            label={email}
            trailingIcon={X}
            accessibilityLabel={t('delivery.share.remove', {email})}
            onPress={() => field.remove(email)}
          />
        ))}
      </View>
    </View>
  );
}

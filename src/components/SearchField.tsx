import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import {colors} from '@/constants/theme';

import {IconButton} from './IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps) {
  const {t} = useTranslation();
  const {label, value, onChangeText} = fieldProps;

  return (
    <TextField
      isLabelHidden
      placeholder={label}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Search size={20} color={colors.gray[60]} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            accessibilityLabel={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

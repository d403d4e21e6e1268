import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import type {Item} from '@/sync/item';

import {useCopy} from '../useCopy';

export function CopyCoordinatesButton({item}: {item: Item}) {
  const {t} = useTranslation();
  const {copyCoordinates} = useCopy(item);
  return (
    <Button
      variant="text"
      icon={Copy}
      label={t('items.detail.copyCoordinates')}
      onPress={copyCoordinates}
    />
  );
}

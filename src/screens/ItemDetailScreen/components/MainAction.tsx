import Landmark from 'lucide-react-native/icons/landmark';
import Navigation from 'lucide-react-native/icons/navigation';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useRequireAccount} from '@/hooks/useRequireAccount';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {Item} from '@/sync/item';

export function MainAction({item}: {item: Item}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const requireAccount = useRequireAccount();
  const itemId = item.id;

  return item.kind === 'parcel' ? (
    <Button
      icon={Landmark}
      label={t('delivery.submit.title')}
      onPress={() =>
        requireAccount(() => navigation.navigate('Submit', {itemId}))
      }
    />
  ) : (
    <Button
      icon={Navigation}
      label={t('common.go')}
      onPress={() =>
        navigation.navigate('Directions', {target: {type: 'item', itemId}})
      }
    />
  );
}

import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';

import {useAccount} from '@/hooks/useAccount';
import {useObservable} from '@/hooks/useObservable';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {ListRow} from '../ListRow';
import {BottomSheet} from '../modals/BottomSheet';

const OUTCOME_ICONS = {copied: Copy, restored: Undo2};

export function ConflictSheet({isAllowed}: {isAllowed: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {conflicts} = useAccount();
  const notices = useObservable(conflicts);
  const dismiss = () => conflicts.clear();

  return (
    <BottomSheet
      isOpen={isAllowed && notices.length > 0}
      onClose={dismiss}
      title={t('account.conflicts.title')}
      footer={<Button label={t('common.done')} onPress={dismiss} />}>
      <AppText className="text-gray-70">
        {t('account.conflicts.message')}
      </AppText>
      {notices.map(({itemId, itemName, outcome}) => (
        <ListRow
          key={itemId}
          icon={OUTCOME_ICONS[outcome]}
          title={itemName}
          subtitle={t(`account.conflicts.${outcome}`)}
          onPress={() => {
            dismiss();
            navigation.navigate('ItemDetail', {itemId});
          }}
        />
      ))}
    </BottomSheet>
  );
}

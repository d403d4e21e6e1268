import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@/components/ListRow';
import {ExportSheet} from '@/components/modals/ExportSheet';
import {useDisclosure} from '@/hooks/useDisclosure';
import {useItems} from '@/hooks/useItems';

export function ExportAllRow() {
  const {t} = useTranslation();
  const items = useItems();
  const sheet = useDisclosure();
  const hasItems = items.length > 0;

  return (
    <>
      <ListRow
        icon={Download}
        title={t('account.settings.exportAll')}
        subtitle={t(
          hasItems
            ? 'account.settings.exportAllHint'
            : 'account.settings.nothingToExport',
        )}
        isDisabled={!hasItems}
        onPress={sheet.open}
      />
      <ExportSheet items={items} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

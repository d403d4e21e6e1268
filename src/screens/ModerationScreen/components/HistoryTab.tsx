import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';

import {useActionList} from '../useModerationLists';
import {ActionRow} from './ActionRow';

export function HistoryTab() {
  const {t} = useTranslation();
  const list = useActionList();

  return (
    <PagedList
      list={list}
      renderRow={action => <ActionRow action={action} />}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title={t('community.moderation.history.empty')}
          message={t('community.moderation.history.emptyHint')}
        />
      }
    />
  );
}

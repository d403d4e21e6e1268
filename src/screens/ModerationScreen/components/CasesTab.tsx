import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {CaseSummary} from '@/components/community/CaseSummary';
import {EmptyState} from '@/components/EmptyState';
import {PagedList} from '@/components/PagedList';
import {useStackNavigation} from '@/hooks/useStackNavigation';

import {useCaseList, type CaseListName} from '../useModerationLists';

const EMPTY_STATES = {
  reports: {icon: ShieldCheck, textKey: 'noReports'},
  hidden: {icon: Eye, textKey: 'noHidden'},
} as const;

export function CasesTab({listName}: {listName: CaseListName}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const list = useCaseList(listName);
  const {icon, textKey} = EMPTY_STATES[listName];

  return (
    <PagedList
      list={list}
      renderRow={moderationCase => (
        <CaseSummary
          moderationCase={moderationCase}
          onPress={() =>
            navigation.navigate('ModerationCase', {
              itemId: moderationCase.itemId,
            })
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`community.moderation.cases.${textKey}`)}
          message={t(`community.moderation.cases.${textKey}Hint`)}
        />
      }
    />
  );
}

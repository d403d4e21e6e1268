import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {EmptyState} from '@/components/EmptyState';
import {ScreenFrame} from '@/components/ScreenFrame';
import {useSession} from '@/hooks/useSession';
import type {ScreenProps} from '@/navigation/routeParams';

import {CasesTab} from './components/CasesTab';
import {ExpertsTab} from './components/ExpertsTab';
import {HistoryTab} from './components/HistoryTab';
import {ModerationTabs, type ModerationTab} from './components/ModerationTabs';
import {TownHallsTab} from './components/TownHallsTab';

export function ModerationScreen({navigation}: ScreenProps<'Moderation'>) {
  const {t} = useTranslation();
  const {status, user} = useSession();
  const [tab, setTab] = useState<ModerationTab>('reports');
  const title = t('community.moderation.title');

  if (status !== 'signedIn' || user.role !== 'moderator') {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon={ShieldAlert}
          tone="neutral"
          title={t('community.moderation.moderatorsOnly')}
          message={t('community.moderation.moderatorsOnlyHint')}
          action={
            status === 'signedIn'
              ? undefined
              : {
                  label: t('common.signIn'),
                  onPress: () => navigation.navigate('SignIn'),
                }
          }
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title={title} isScrollable={false}>
      <ModerationTabs value={tab} onChange={setTab} />
      {match(tab)
        .with('reports', 'hidden', name => (
          <CasesTab key={name} listName={name} />
        ))
        .with('experts', () => <ExpertsTab />)
        .with('townHalls', () => <TownHallsTab />)
        .with('history', () => <HistoryTab />)
        .exhaustive()}
    </ScreenFrame>
  );
}

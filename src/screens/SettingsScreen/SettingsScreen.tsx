import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Divider} from '@/components/Divider';
import {ScreenFrame} from '@/components/ScreenFrame';
import {Section} from '@/components/Section';
import {useSession} from '@/hooks/useSession';
import {useServices} from '@/services';

import {AboutSection} from './components/AboutSection';
import {AccountSection} from './components/AccountSection';
import {DeleteAccountRow} from './components/DeleteAccountRow';
import {ExportAllRow} from './components/ExportAllRow';
import {PreferencesSection} from './components/PreferencesSection';
import {SignedOutCard} from './components/SignedOutCard';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {user} = useSession();
  const {version} = useServices().config;

  return (
    <ScreenFrame title={t('account.settings.title')}>
      {user ? <AccountSection user={user} /> : <SignedOutCard />}
      <PreferencesSection />
      <Divider />
      <AboutSection />
      <Divider />
      <Section title={t('account.settings.data')}>
        <ExportAllRow />
        {user && <DeleteAccountRow user={user} />}
      </Section>
      <AppText variant="secondary" className="text-center">
        {t('account.settings.version', {version})}
      </AppText>
    </ScreenFrame>
  );
}

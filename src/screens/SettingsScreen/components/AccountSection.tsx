import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';

import {Badge} from '@/components/Badge';
import {Divider} from '@/components/Divider';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import type {User} from '@/sync/session';

import {AnonymousItemsRow} from './AnonymousItemsRow';
import {SignOutRow} from './SignOutRow';
import {SyncStatusNotice} from './SyncStatusNotice';

export function AccountSection({user}: {user: User}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <>
      <SyncStatusNotice />
      <Section title={t('account.settings.account')}>
        <ListRow
          icon={Mail}
          title={t('account.email')}
          subtitle={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}>
          {user.isEmailConfirmed ? (
            <Badge
              tone="success"
              icon={CircleCheck}
              label={t('account.settings.confirmed')}
            />
          ) : (
            <Badge
              tone="warning"
              icon={TriangleAlert}
              label={t('account.settings.notConfirmed')}
            />
          )}
        </ListRow>
        <ListRow
          icon={UserRound}
          title={t('account.settings.displayName')}
          subtitle={user.displayName || t('account.settings.notSet')}
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={KeyRound}
          title={t(
            user.hasPassword
              ? 'account.settings.changePassword'
              : 'account.settings.setPassword',
          )}
          onPress={() => navigation.navigate('SetPassword')}
        />
        <AnonymousItemsRow />
        {user.role === 'moderator' && (
          <ListRow
            icon={ShieldCheck}
            title={t('account.settings.moderation')}
            subtitle={t('account.settings.moderationHint')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <SignOutRow />
      </Section>
      <Divider />
    </>
  );
}

import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {ListRow} from '@/components/ListRow';
import type {ModerationAction} from '@/generated';
import {formatDateTime} from '@/i18n/formatDateTime';
import {useLanguage} from '@/i18n/useLanguage';

export function ActionRow({action}: {action: ModerationAction}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const author =
    action.moderatorEmail ??
    t(
      action.moderatorId
        ? 'community.moderation.history.deletedAccount'
        : 'community.moderation.history.automatic',
    );

  return (
    <ListRow title={t(`community.moderation.history.types.${action.type}`)}>
      <AppText variant="secondary" className="text-gray-90">
        {action.targetLabel}
      </AppText>
      <AppText variant="secondary">{`${author} · ${formatDateTime(action.createdAt, language)}`}</AppText>
    </ListRow>
  );
}

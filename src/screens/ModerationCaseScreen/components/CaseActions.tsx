import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {ConfirmSheet} from '@/components/modals/ConfirmSheet';
import type {ModerationCase} from '@/generated';
import {useDisclosure} from '@/hooks/useDisclosure';

import type {Decision} from '../useModerationCase';

interface CaseActionsProps {
  moderationCase: ModerationCase;
  pendingType: Decision['type'] | null;
  onDecide: (decision: Decision) => void;
}

export function CaseActions({
  moderationCase: {itemId, reports},
  pendingType,
  onDecide,
}: CaseActionsProps) {
  const {t} = useTranslation();
  const confirmation = useDisclosure();
  const [firstReport] = reports;

  if (!firstReport) {
    return (
      <Button
        icon={Eye}
        label={t('community.moderation.cases.restore')}
        isLoading={pendingType !== null}
        onPress={() => onDecide({type: 'restore', itemId})}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        label={t(
          reports.length > 1
            ? 'community.moderation.cases.dismissAll'
            : 'community.moderation.cases.dismiss',
        )}
        isLoading={pendingType === 'dismiss'}
        isDisabled={pendingType === 'hide'}
        onPress={() =>
          onDecide({
            type: 'dismiss',
            reportIds: reports.map(report => report.id),
          })
        }
        className="flex-auto"
      />
      <Button
        label={t('community.moderation.cases.hide')}
        isLoading={pendingType === 'hide'}
        isDisabled={pendingType === 'dismiss'}
        onPress={confirmation.open}
        className="flex-auto"
      />
      <ConfirmSheet
        isDestructive
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={() => {
          confirmation.close();
          onDecide({type: 'hide', reportId: firstReport.id});
        }}
        title={t('community.moderation.cases.hideTitle')}
        message={t('community.moderation.cases.hideMessage')}
        confirmLabel={t('community.moderation.cases.hide')}
      />
    </View>
  );
}

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import type {Report} from '@/generated';
import {formatDateTime} from '@/i18n/formatDateTime';
import {useLanguage} from '@/i18n/useLanguage';

interface ReportCardProps {
  report: Report;
  isDisabled: boolean;
  onDismiss?: () => void;
}

export function ReportCard({report, isDisabled, onDismiss}: ReportCardProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const reason = t(`community.report.reasons.${report.reason}`);

  return (
    <Card className="gap-1 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="strong">{reason}</AppText>
          <AppText variant="label">
            {formatDateTime(report.createdAt, language)}
          </AppText>
        </View>
        {onDismiss && (
          <Button
            variant="text"
            label={t('community.moderation.cases.dismiss')}
            accessibilityLabel={t('community.moderation.cases.dismissReport', {
              reason,
            })}
            isDisabled={isDisabled}
            onPress={onDismiss}
            className="-mr-3"
          />
        )}
      </View>
      <AppText className="text-gray-70">{report.text}</AppText>
    </Card>
  );
}

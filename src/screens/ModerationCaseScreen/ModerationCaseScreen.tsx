import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {CaseSummary} from '@/components/community/CaseSummary';
import {EmptyState} from '@/components/EmptyState';
import {ErrorState} from '@/components/ErrorState';
import {ListSkeleton} from '@/components/ListSkeleton';
import {Notice} from '@/components/Notice';
import {ReasonNotice} from '@/components/ReasonNotice';
import {ScreenFrame} from '@/components/ScreenFrame';
import type {ScreenProps} from '@/navigation/routeParams';

import {CaseActions} from './components/CaseActions';
import {CaseMap} from './components/CaseMap';
import {HiddenSinceNotice} from './components/HiddenSinceNotice';
import {ReportCard} from './components/ReportCard';
import {useModerationCase} from './useModerationCase';

export function ModerationCaseScreen({
  navigation,
  route,
}: ScreenProps<'ModerationCase'>) {
  const {t} = useTranslation();
  const {query, applyDecision, pendingType, decisionReasonCode} =
    useModerationCase(route.params.itemId);
  const moderationCase = query.data;
  const title = t('community.moderation.cases.title');

  if (moderationCase === undefined) {
    return (
      <ScreenFrame title={title}>
        {query.isError ? (
          <ErrorState
            reasonCode={getReasonCode(query.error)}
            onRetry={() => void query.refetch()}
          />
        ) : (
          <ListSkeleton />
        )}
      </ScreenFrame>
    );
  }
  if (moderationCase === null) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon={ShieldCheck}
          title={t('community.moderation.cases.closed')}
          message={t('community.moderation.cases.closedHint')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      </ScreenFrame>
    );
  }

  const {parcel, reports} = moderationCase;
  return (
    <ScreenFrame
      title={title}
      footer={
        <>
          <ReasonNotice reasonCode={decisionReasonCode} />
          <CaseActions
            moderationCase={moderationCase}
            pendingType={pendingType}
            onDecide={applyDecision}
          />
        </>
      }>
      {parcel ? (
        <CaseMap parcel={parcel} />
      ) : (
        <Notice
          tone="neutral"
          message={t('community.moderation.cases.privateHint')}
        />
      )}
      <CaseSummary moderationCase={moderationCase} />
      {reports.length === 0 && (
        <HiddenSinceNotice moderationCase={moderationCase} />
      )}
      {reports.map(report => (
        <ReportCard
          key={report.id}
          report={report}
          isDisabled={pendingType !== null}
          onDismiss={
            reports.length > 1
              ? () => applyDecision({type: 'dismiss', reportIds: [report.id]})
              : undefined
          }
        />
      ))}
    </ScreenFrame>
  );
}

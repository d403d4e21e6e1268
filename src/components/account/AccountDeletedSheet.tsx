import {useTranslation} from 'react-i18next';

import {useActionError} from '@/hooks/useActionError';
import {useRuntime} from '@/hooks/useRuntime';

import {AppText} from '../AppText';
import {Button} from '../Button';
import {BottomSheet} from '../modals/BottomSheet';
import {Notice} from '../Notice';
import {ReasonNotice} from '../ReasonNotice';

/** Closing the sheet keeps the unsynced measurements. */
export function AccountDeletedSheet({unsyncedCount}: {unsyncedCount: number}) {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {errorCode, runAction} = useActionError();
  const hasUnsynced = unsyncedCount > 0;
  const resolvePrompt = (shouldKeepUnsynced: boolean) =>
    runAction(() => runtime.resolveDeletedAccount({shouldKeepUnsynced}));

  return (
    <BottomSheet
      isOpen
      onClose={() => resolvePrompt(true)}
      title={t('account.deletedElsewhere.title')}
      footer={
        <>
          <Button
            label={t(
              hasUnsynced ? 'account.deletedElsewhere.keep' : 'common.continue',
            )}
            onPress={() => resolvePrompt(true)}
          />
          {hasUnsynced && (
            <Button
              variant="dangerText"
              label={t('account.deletedElsewhere.discard')}
              onPress={() => resolvePrompt(false)}
            />
          )}
        </>
      }>
      <AppText className="text-gray-70">
        {t('account.deletedElsewhere.message')}
      </AppText>
      {hasUnsynced && (
        <Notice
          tone="warning"
          message={t('account.deletedElsewhere.unsynced', {
            count: unsyncedCount,
          })}
        />
      )}
      <ReasonNotice reasonCode={errorCode} />
    </BottomSheet>
  );
}

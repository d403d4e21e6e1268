import {LIMITS} from '@hotar/core';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {DiscardChangesSheet} from '@/components/modals/DiscardChangesSheet';
import {ScreenFrame} from '@/components/ScreenFrame';
import {SwitchRow} from '@/components/SwitchRow';
import {TextField} from '@/components/TextField';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';

import {useListImport} from '../useListImport';
import {LineErrors} from './LineErrors';
import {ListPreview} from './ListPreview';
import {SourceInput} from './SourceInput';

interface ImportViewProps {
  initialText: string;
  onSaved: (listId: string) => void;
}

export function ImportView({initialText, onSaved}: ImportViewProps) {
  const {t} = useTranslation();
  const listImport = useListImport(initialText);
  const {text, parsedText, pointList, errors, isSwapped} = listImport;
  const guard = useLeaveGuard(text.trim() !== '');
  const hasPoints = pointList.points.length > 0;
  const canSwap =
    hasPoints ||
    isSwapped ||
    errors.some(error => error.code === 'outside_romania');

  function saveAndOpenList() {
    const listId = listImport.saveList();
    if (listId) {
      onSaved(listId);
    }
  }

  return (
    <ScreenFrame
      title={t('find.list.title')}
      footer={
        <>
          {!hasPoints && (
            <AppText variant="secondary" className="text-center">
              {t('find.list.needsPoints')}
            </AppText>
          )}
          <Button
            icon={Check}
            label={
              hasPoints && errors.length > 0
                ? t('find.list.saveWithout', {count: errors.length})
                : t('common.save')
            }
            isDisabled={!hasPoints}
            isLoading={text !== parsedText}
            onPress={saveAndOpenList}
          />
        </>
      }>
      <SourceInput listImport={listImport} />
      <LineErrors text={parsedText} errors={errors} />
      {hasPoints && <ListPreview pointList={pointList} />}
      {canSwap && (
        <SwitchRow
          icon={ArrowLeftRight}
          title={t('find.list.swap')}
          subtitle={t('find.list.swapHint')}
          isOn={isSwapped}
          onChange={listImport.setIsSwapped}
        />
      )}
      {hasPoints && (
        <TextField
          label={t('find.list.name')}
          placeholder={listImport.defaultName}
          maxLength={LIMITS.itemNameLength}
          value={listImport.name}
          onChangeText={listImport.setName}
        />
      )}
      <DiscardChangesSheet guard={guard} />
    </ScreenFrame>
  );
}

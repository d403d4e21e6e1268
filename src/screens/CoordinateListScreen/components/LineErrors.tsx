import {
  isTextRefusal,
  splitTextLines,
  type CoordinateTextError,
} from '@hotar/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {translateReasonCode} from '@/i18n/translateReasonCode';

const INITIAL_COUNT = 5;
const PAGE_SIZE = 50;
const MAX_EXCERPT_LENGTH = 120;

interface LineErrorsProps {
  text: string;
  errors: CoordinateTextError[];
}

export function LineErrors({text, errors}: LineErrorsProps) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const lines = useMemo(() => splitTextLines(text), [text]);
  const [firstError] = errors;

  if (!firstError) {
    return null;
  }
  if (isTextRefusal(firstError)) {
    return (
      <Notice tone="error" message={translateReasonCode(t, firstError.code)} />
    );
  }
  return (
    <View className="gap-2">
      <Notice
        tone="warning"
        title={t('find.list.unreadLines', {count: errors.length})}
        message={t('find.list.unreadLinesHint')}
      />
      {errors.slice(0, visibleCount).map(({lineNumber, code}) => (
        <View
          key={lineNumber}
          accessible
          className="border-l-2 border-error-60 pl-3">
          <AppText variant="secondary" className="font-semibold text-error-60">
            {t('find.list.lineError', {
              lineNumber,
              reason: translateReasonCode(t, code),
            })}
          </AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {lines[lineNumber - 1]?.trim().slice(0, MAX_EXCERPT_LENGTH)}
          </AppText>
        </View>
      ))}
      {errors.length > visibleCount && (
        <Button
          variant="text"
          label={t('find.list.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

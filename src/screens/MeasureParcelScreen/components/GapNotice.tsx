import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/Notice';

import type {ParcelEditor} from '../useParcelEditor';

/** Asks about the first unconfirmed gap of a walk. Save is disabled while there is one. */
export function GapNotice({editor}: {editor: ParcelEditor}) {
  const {t} = useTranslation();
  const [edgeIndex] = editor.analysis.gapEdgeIndexes;

  if (edgeIndex === undefined) {
    return null;
  }
  const description = t('measure.walk.gap', {
    from: edgeIndex + 1,
    to: edgeIndex + 2,
  });
  return editor.isCapturing ? (
    <Notice tone="warning" message={description} />
  ) : (
    <Notice
      tone="warning"
      message={`${description} ${t('measure.walk.gapBlocksSaving')}`}
      action={{
        label: t('measure.walk.acceptGap'),
        onPress: () => editor.acceptGap(edgeIndex),
      }}
    />
  );
}

import {isNarrowStrip} from '@hotar/core';
import {useAtomValue} from 'jotai';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isFixPoorAtom} from '@/atoms/measure';
import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useScaledWindowHeight} from '@/hooks/useScaledWindowHeight';

import type {ParcelEditor} from '../useParcelEditor';
import {AreaSummary} from './AreaSummary';

const STEPS = ['first', 'second', 'third'] as const;
const MIN_FULL_PANEL_WINDOW_HEIGHT_DP = 700;

/** The measurements of a valid ring; otherwise the next step, or the reason that Save is disabled. */
export function RingStatus({editor}: {editor: ParcelEditor}) {
  const {t} = useTranslation();
  const {vertices, analysis, isCapturing} = editor;
  const hasOtherPanelContent =
    useAtomValue(isFixPoorAtom) ||
    analysis.gapEdgeIndexes.length > 0 ||
    editor.selectedIndex !== null ||
    editor.insertionIndex !== null;
  // On a short screen the full text would leave too little of the map to tap.
  const isCompact =
    useScaledWindowHeight() < MIN_FULL_PANEL_WINDOW_HEIGHT_DP &&
    hasOtherPanelContent;

  if (analysis.error === null) {
    return (
      <>
        <AreaSummary vertices={vertices} isCompact={isCompact} />
        {!isCapturing && !isCompact && isNarrowStrip(vertices) && (
          <AppText variant="secondary">
            {t('measure.parcel.narrowStrip')}
          </AppText>
        )}
      </>
    );
  }
  if (editor.walk.status !== 'off') {
    return (
      <View>
        <AppText variant="title">
          {t('common.cornerCount', {count: vertices.length})}
        </AppText>
        <AppText variant="secondary">{t('measure.walk.noArea')}</AppText>
      </View>
    );
  }
  if (editor.recording.state) {
    return null;
  }
  const step = STEPS[vertices.length];
  if (step && isCompact) {
    return (
      <AppText variant="strong" role="heading">
        {t(`measure.parcel.steps.${step}.title`)}
      </AppText>
    );
  }
  if (step) {
    return (
      <View className="min-h-[78px] gap-1">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.1}>
          {t(`measure.parcel.steps.${step}.title`)}
        </AppText>
        <AppText variant="secondary">
          {t(`measure.parcel.steps.${step}.message`)}
        </AppText>
      </View>
    );
  }
  if (analysis.error === 'edges_cross') {
    return (
      <View className="gap-2">
        <Notice
          tone="error"
          title={t('measure.parcel.edgesCross')}
          message={t(
            analysis.reorderedVertices
              ? 'measure.parcel.edgesCrossFixable'
              : 'measure.parcel.edgesCrossHint',
          )}
        />
        {analysis.reorderedVertices && !isCapturing && (
          <Button
            isCompact
            variant="secondary"
            icon={WandSparkles}
            label={t('measure.parcel.fixOrder')}
            onPress={editor.fixOrder}
          />
        )}
      </View>
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('measure.parcel.noArea')}
      message={t('measure.parcel.noAreaHint')}
    />
  );
}

import {formatArea, formatAreaUncertainty} from '@hotar/core';
import {View} from 'react-native';
import Svg, {Circle, G, Polygon, Polyline} from 'react-native-svg';

import {AppText} from '@/components/AppText';
import {colors, shadows} from '@/constants/theme';
import {useLanguage} from '@/i18n/useLanguage';

import type {IntroStep} from '../useIntroSteps';
import {FieldBackdrop} from './FieldBackdrop';

const VERTICES = [
  [70, 90],
  [250, 90],
  [250, 230],
  [70, 230],
] as const;
const [, , CURRENT_VERTEX] = VERTICES;
const EXAMPLE_AREA_M2 = 2000;
const EXAMPLE_UNCERTAINTY_M2 = 130;

export function IntroArtwork({step}: {step: IntroStep}) {
  const language = useLanguage();
  const isMeasuring = step === 'method';
  const recordedVertices = isMeasuring ? VERTICES.slice(0, 2) : VERTICES;
  const captions: Record<IntroStep, string> = {
    purpose: formatArea(EXAMPLE_AREA_M2, language),
    method: '10 s',
    limits: formatAreaUncertainty(EXAMPLE_UNCERTAINTY_M2, language),
  };

  return (
    <View
      aria-hidden
      className="min-h-44 flex-1 items-center justify-center overflow-hidden rounded-2xl">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 40 320 240">
          <G transform="rotate(-9 160 160)">
            <FieldBackdrop />
            {isMeasuring ? (
              <>
                <Polyline
                  points={VERTICES.slice(0, 2).join(' ')}
                  fill="none"
                  stroke={colors.map.own}
                  strokeWidth={4}
                />
                <Polyline
                  points={VERTICES.slice(1, 3).join(' ')}
                  fill="none"
                  stroke={colors.white}
                  strokeWidth={3}
                  strokeDasharray="7 7"
                />
                <Circle
                  cx={CURRENT_VERTEX[0]}
                  cy={CURRENT_VERTEX[1]}
                  r={28}
                  fill={colors.map.accuracyFill}
                  stroke={colors.white}
                  strokeWidth={4}
                  strokeDasharray="128 48"
                  strokeLinecap="round"
                />
                <Circle
                  cx={CURRENT_VERTEX[0]}
                  cy={CURRENT_VERTEX[1]}
                  r={10}
                  fill={colors.brand[40]}
                  stroke={colors.white}
                  strokeWidth={3}
                />
              </>
            ) : (
              <Polygon
                points={VERTICES.join(' ')}
                fill={colors.map.ownFill}
                stroke={colors.map.own}
                strokeWidth={4}
              />
            )}
            {recordedVertices.map(([x, y]) => (
              <G key={`${x}:${y}`}>
                {step === 'limits' && (
                  <Circle
                    cx={x}
                    cy={y}
                    r={26}
                    fill={colors.white}
                    fillOpacity={0.25}
                    stroke={colors.white}
                    strokeWidth={2}
                    strokeDasharray="5 5"
                  />
                )}
                <Circle
                  cx={x}
                  cy={y}
                  r={9}
                  fill={colors.white}
                  stroke={colors.gray[90]}
                  strokeWidth={2.5}
                />
              </G>
            ))}
          </G>
        </Svg>
      </View>
      <View
        style={shadows.floating}
        className="rounded-full bg-white px-4 py-1.5">
        <AppText
          variant="header"
          allowFontScaling={false}
          className="font-bold">
          {captions[step]}
        </AppText>
      </View>
    </View>
  );
}

import {calculateStereo70Bounds, type Stereo70Point} from '@hotar/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Polygon, Polyline} from 'react-native-svg';

import {colors} from '@/constants/theme';

import {mergeClasses} from './mergeClasses';

/** The share of the thumbnail's side that the shape spans. */
const SHAPE_RATIO = 0.62;

/** Returns north-up SVG points, without those that land on the same half dp. */
function projectPoints(points: readonly Stereo70Point[], size: number): string {
  const {minX70, maxX70, minY70, maxY70} = calculateStereo70Bounds(points);
  const extentM = Math.max(maxX70 - minX70, maxY70 - minY70) || 1;
  const convertToDp = (offsetM: number) =>
    Math.round(2 * size * (0.5 + (SHAPE_RATIO * offsetM) / extentM)) / 2;
  return points
    .map(({x70, y70}) => {
      const left = convertToDp(y70 - (minY70 + maxY70) / 2);
      const top = convertToDp((minX70 + maxX70) / 2 - x70);
      return `${left},${top}`;
    })
    .filter((point, index, projected) => point !== projected[index - 1])
    .join(' ');
}

interface ShapeThumbnailProps {
  /** An open ring. Fewer than two points draw a pin. */
  points: readonly Stereo70Point[];
  size?: number;
  className?: string;
}

export const ShapeThumbnail = memo(function ShapeThumbnail({
  points,
  size = 56,
  className,
}: ShapeThumbnailProps) {
  const Shape = points.length > 2 ? Polygon : Polyline;
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'items-center justify-center rounded-xl bg-gray-10',
        className,
      )}
      style={{width: size, height: size}}>
      {points.length < 2 ? (
        <MapPin size={size * 0.42} color={colors.brand[50]} />
      ) : (
        <Svg width={size} height={size}>
          <Shape
            points={projectPoints(points, size)}
            fill={colors.brand[20]}
            stroke={colors.brand[50]}
            strokeWidth={1.75}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
});

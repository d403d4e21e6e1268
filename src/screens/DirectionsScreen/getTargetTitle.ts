import {getPointLabel} from '@hotar/core';
import type {TFunction} from 'i18next';

import type {NavigationTarget} from '@/hooks/useNavigationTarget';

/** "Corner 3 of 4"; without the count when the plan has labels of its own. */
export function getTargetTitle(
  t: TFunction,
  {name, points, isParcel}: NavigationTarget,
  index: number,
): string {
  if (points.length === 1) {
    return name ?? t('find.directions.destination');
  }
  const label = getPointLabel(points, index);
  const vertexName = t(
    isParcel ? 'find.directions.corner' : 'find.directions.point',
    {label},
  );
  const isNumberedInOrder = points.every(
    (_, pointIndex) =>
      getPointLabel(points, pointIndex) === String(pointIndex + 1),
  );
  return isNumberedInOrder
    ? t('find.directions.ofTotal', {vertexName, total: points.length})
    : vertexName;
}

import {
  createStakeOutState,
  isNearShape,
  updateStakeOut,
  type StakeOutAction,
  type Stereo70Point,
} from '@hotar/core';
import {useStore} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getReasonCode} from '@/api/reasonCode';
import {stakeOutProgressAtom} from '@/atoms/find';
import {devicePositionAtom} from '@/atoms/location';
import type {NavigationTarget} from '@/hooks/useNavigationTarget';
import {useToast} from '@/hooks/useToast';
import {translateReasonCode} from '@/i18n/translateReasonCode';
import {useServices} from '@/services';

const MAX_STORED_TARGET_COUNT = 50;

type Store = ReturnType<typeof useStore>;

/** Progress names vertices by position, so that it survives a change in their order or number. */
export function getVertexKey({x70, y70}: Stereo70Point): string {
  return `${x70.toFixed(2)} ${y70.toFixed(2)}`;
}

function readProgress(store: Store, {key, points}: NavigationTarget): number[] {
  const vertexKeys = points.map(getVertexKey);
  const stored = store
    .get(stakeOutProgressAtom)
    .find(({targetKey}) => targetKey === key);
  const indexes = (stored?.vertexKeys ?? []).map(vertexKey =>
    vertexKeys.indexOf(vertexKey),
  );
  return [...new Set(indexes)].filter(index => index >= 0);
}

function writeProgress(
  store: Store,
  {key, points}: NavigationTarget,
  reachedIndexes: readonly number[],
): void {
  const vertexKeys = reachedIndexes
    .flatMap(index => points[index] ?? [])
    .map(getVertexKey);
  store.set(stakeOutProgressAtom, entries =>
    [
      {targetKey: key, vertexKeys},
      ...entries.filter(({targetKey}) => targetKey !== key),
    ].slice(0, MAX_STORED_TARGET_COUNT),
  );
}

export type StakeOut = ReturnType<typeof useStakeOut>;

/** Tracks the target vertex, the reached vertices, and whether the user is within walking range. */
export function useStakeOut(target: NavigationTarget) {
  const {t} = useTranslation();
  const store = useStore();
  const {vibration} = useServices();
  const {showErrorToast} = useToast();
  const [state, setState] = useState(() => ({
    ...createStakeOutState(readProgress(store, target)),
    isNear: false,
  }));
  const latestState = useRef(state);

  const dispatch = useCallback(
    (action: StakeOutAction) => {
      const position = store.get(devicePositionAtom);
      if (!position) {
        return;
      }
      const previous = latestState.current;
      const next = updateStakeOut(previous, action, target.points, position);
      const isSameTarget = next.targetIndex === previous.targetIndex;
      const shape = target.isParcel
        ? target.points
        : target.points.filter((_, index) => index === next.targetIndex);
      const wasNear = previous.isNear && (target.isParcel || isSameTarget);
      latestState.current = {
        ...next,
        isNear: isNearShape(position, shape, wasNear),
      };
      setState(latestState.current);

      if (
        next.mode === 'arrived' &&
        !(previous.mode === 'arrived' && isSameTarget)
      ) {
        vibration.vibrate();
      }
      if (next.reachedIndexes !== previous.reachedIndexes) {
        try {
          writeProgress(store, target, next.reachedIndexes);
        } catch (error) {
          showErrorToast(translateReasonCode(t, getReasonCode(error)));
        }
      }
    },
    [store, target, vibration, showErrorToast, t],
  );

  useEffect(() => {
    dispatch('move');
    return store.sub(devicePositionAtom, () => dispatch('move'));
  }, [store, dispatch]);

  return {
    ...state,
    targetPoint: target.points[state.targetIndex ?? -1] ?? null,
    dispatch,
  };
}

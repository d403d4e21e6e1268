import {zodResolver} from '@hookform/resolvers/zod';
import {findPolygonError} from '@hotar/core';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {getReasonCode, type ReasonCode} from '@/api/reasonCode';
import type {DraftHandle} from '@/hooks/useDraft';
import {useItemActions} from '@/hooks/useItemActions';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useStackNavigation} from '@/hooks/useStackNavigation';
import {getItemVertices, hasDraftChanges} from '@/sync/draft';

import {detailsSchema, type ValidDetails} from './detailsSchema';

/** After a save, Back from Item detail skips these routes. */
const EDITING_ROUTES: string[] = ['ItemForm', 'MeasureParcel', 'MeasurePoint'];

export function useItemForm({draft, updateDraft, discardDraft}: DraftHandle) {
  const navigation = useStackNavigation();
  const {createItem, updateItem} = useItemActions();
  const [saveErrorCode, setSaveErrorCode] = useState<ReasonCode | null>(null);
  const {control, handleSubmit, subscribe} = useForm({
    defaultValues: draft.details,
    resolver: zodResolver(detailsSchema),
  });
  const {id, kind} = draft;
  // The version that the fields were filled from, even if a newer one arrives by sync.
  const [editedItem] = useState(draft.editedItem);
  // Back from a new item's form returns to its measuring screen, and the draft keeps the text.
  const guard = useLeaveGuard(editedItem !== null && hasDraftChanges(draft));

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => updateDraft({details: {...values}}),
      }),
    [subscribe, updateDraft],
  );

  function showItemDetail() {
    const routes = navigation
      .getState()
      .routes.filter(route => !EDITING_ROUTES.includes(route.name))
      .map(({key, name, params}) => ({key, name, params}));
    const previousRoute = routes.at(-1);
    const isDetailOpen =
      previousRoute?.name === 'ItemDetail' && editedItem !== null;
    const detailRoute = {
      name: 'ItemDetail' as const,
      params: {
        itemId: id,
        showPublishInvitation: kind === 'parcel' && !editedItem,
      },
    };
    const nextRoutes = isDetailOpen ? routes : [...routes, detailRoute];
    guard.allowLeave();
    navigation.reset({index: nextRoutes.length - 1, routes: nextRoutes});
  }

  function saveItem({deedArea, ...details}: ValidDetails) {
    const content = {
      ...details,
      deedAreaM2: deedArea,
      vertices: getItemVertices(draft),
    };
    try {
      if (!editedItem) {
        createItem({...content, id, kind});
      } else if (hasDraftChanges(draft)) {
        updateItem(editedItem, content);
      }
      discardDraft();
    } catch (error) {
      setSaveErrorCode(getReasonCode(error));
      return;
    }
    showItemDetail();
  }

  return {
    control,
    saveErrorCode,
    isGeometryValid:
      kind === 'parcel'
        ? findPolygonError(draft.vertices) === null &&
          !draft.vertices.slice(1).some(vertex => vertex.isAfterGap)
        : draft.vertices.length === 1,
    submit: handleSubmit(saveItem),
    guard: {
      ...guard,
      confirmLeave() {
        discardDraft();
        guard.confirmLeave();
      },
    },
    editGeometry() {
      const routeName = kind === 'parcel' ? 'MeasureParcel' : 'MeasurePoint';
      navigation.navigate(routeName, {draftId: id}, {pop: true});
    },
  };
}

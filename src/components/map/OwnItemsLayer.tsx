import {memo} from 'react';

import {useItemsInBounds} from '@/hooks/useItemsInBounds';
import type {MapViewport} from '@/services';

import {OwnItemShape} from './OwnItemShape';

interface OwnItemsLayerProps {
  viewport: MapViewport | null;
  /** Draws thin outlines only, as context for another subject. */
  isMuted?: boolean;
  excludedItemId?: string | null;
  onPress?: (itemId: string) => void;
}

/** The user's parcels and points in the viewport. */
export const OwnItemsLayer = memo(function OwnItemsLayer({
  viewport,
  isMuted = false,
  excludedItemId,
  onPress,
}: OwnItemsLayerProps) {
  const items = useItemsInBounds(viewport?.bounds ?? null);

  if (!viewport) {
    return null;
  }
  // Rounded, because panning north or south changes the scale slightly.
  const metersPerDp = Number(viewport.metersPerDp.toPrecision(2));
  return items
    .filter(item => item.id !== excludedItemId)
    .map(item => (
      <OwnItemShape
        key={item.id}
        item={item}
        metersPerDp={metersPerDp}
        isMuted={isMuted}
        onPress={onPress}
      />
    ));
});

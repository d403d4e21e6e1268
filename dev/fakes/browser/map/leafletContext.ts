import type {LatLon} from '@hotar/core';
import {latLng, type Map as LeafletMap} from 'leaflet';
import {createContext, useContext} from 'react';

export const LeafletContext = createContext<LeafletMap | null>(null);

export function useLeafletMap(): LeafletMap {
  const map = useContext(LeafletContext);
  if (!map) {
    throw new Error('A map shape or marker requires a MapView ancestor');
  }
  return map;
}

export const convertToLatLng = ({lat, lon}: LatLon) => latLng(lat, lon);

import type {MapKit} from '@/services';

import {LeafletMapView} from './LeafletMapView';
import {LeafletMarker} from './LeafletMarker';
import {LeafletCircle, LeafletPolygon, LeafletPolyline} from './leafletShapes';

export const leafletMapKit: MapKit = {
  MapView: LeafletMapView,
  Polygon: LeafletPolygon,
  Polyline: LeafletPolyline,
  Circle: LeafletCircle,
  Marker: LeafletMarker,
};

import type {MapKit} from '@/services';

import {GoogleCircle} from './GoogleCircle';
import {GoogleMapView} from './GoogleMapView';
import {GoogleMarker} from './GoogleMarker';
import {GooglePolygon} from './GooglePolygon';
import {GooglePolyline} from './GooglePolyline';

export const googleMapKit: MapKit = {
  MapView: GoogleMapView,
  Polygon: GooglePolygon,
  Polyline: GooglePolyline,
  Circle: GoogleCircle,
  Marker: GoogleMarker,
};

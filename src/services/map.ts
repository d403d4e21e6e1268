import type {LatLon} from '@hotar/core';
import type {ComponentType, ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** A position in dp from the top left corner of the map view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  /** The coordinate at the centre of the area inside the map's padding. */
  center: LatLon;
  /** Web Mercator zoom level, at which the world is 256 × 2^zoom dp wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  /** Bounds of the whole view, including its padding. */
  bounds: MapBounds;
  metersPerDp: number;
  /** Whether the user, rather than the handle, caused the move. */
  isGesture: boolean;
}

export interface MoveOptions {
  /** Default: the current zoom. */
  zoom?: number;
  /** Default: true. */
  isAnimated?: boolean;
}

export interface FitOptions {
  /** Space around the points, in addition to the map's padding. Default: 48. */
  marginDp?: number;
  /** Default: 19. */
  maxZoom?: number;
  /** Default: true. */
  isAnimated?: boolean;
}

/**
 * Before the map is ready, the last move or fit is applied once it is, and the
 * conversions resolve to `null`.
 */
export interface MapHandle {
  moveTo(center: LatLon, options?: MoveOptions): void;
  fitPoints(points: readonly LatLon[], options?: FitOptions): void;
  getScreenPoint(coordinate: LatLon): Promise<ScreenPoint | null>;
  getCoordinate(point: ScreenPoint): Promise<LatLon | null>;
}

/** A north-up satellite map without rotation or pitch. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  /** The edges that other views cover. The imagery logo moves inside them. */
  padding?: Partial<EdgeInsets>;
  /** Whether the user can pan and zoom. Default: true. */
  areGesturesEnabled?: boolean;
  /** A tap anywhere but on a shape or marker that has its own `onPress`. */
  onPress?(coordinate: LatLon): void;
  /** Called once. */
  onReady?(): void;
  onCameraMoveStart?(event: {isGesture: boolean}): void;
  /** Called when the map is ready, and after every move. */
  onCameraIdle?(viewport: MapViewport): void;
  /** Default: fills its parent. */
  style?: StyleProp<ViewStyle>;
  accessibilityLabel?: string;
  testID?: string;
  children?: ReactNode;
}

export interface StrokeProps {
  strokeColor: string;
  strokeWidth: number;
  /** Order among shapes. Markers are always above shapes. */
  zIndex?: number;
}

export interface MapPolygonProps extends StrokeProps {
  /** An open ring. Fewer than 3 points draw nothing. */
  points: readonly LatLon[];
  /** Default: transparent. */
  fillColor?: string;
  onPress?(): void;
}

export interface MapPolylineProps extends StrokeProps {
  /** Fewer than 2 points draw nothing. */
  points: readonly LatLon[];
  isDashed?: boolean;
}

export interface MapCircleProps extends StrokeProps {
  center: LatLon;
  radiusM: number;
  /** Default: transparent. */
  fillColor?: string;
  isDashed?: boolean;
}

export interface MapMarkerProps {
  position: LatLon;
  /** The child is centred in a box of this size, in dp, and clipped to it. */
  width: number;
  height: number;
  /** The point of the box that lies on `position`, from 0 to 1. Default: centre. */
  anchor?: ScreenPoint;
  zIndex?: number;
  /** The phone draws the child to a bitmap, and again only when this changes. */
  contentKey?: string | number;
  onPress?(): void;
  accessibilityLabel?: string;
  testID?: string;
  children: ReactNode;
}

/** Shapes and markers are descendants of `MapView`, with no `View` in between. */
export interface MapKit {
  MapView: ComponentType<MapViewProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
  Marker: ComponentType<MapMarkerProps>;
}

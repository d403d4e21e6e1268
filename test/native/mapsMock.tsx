/** react-native-maps: components that keep their props, and a camera that tests control. */
import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Camera, MapViewProps} from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

function createShape(testID: string) {
  return function MockShape(props: {children?: ReactNode}) {
    return <View {...props} testID={testID} />;
  };
}

export const Polygon = createShape('google-polygon');
export const Polyline = createShape('google-polyline');
export const Circle = createShape('google-circle');
export const Marker = createShape('google-marker');

export default class MockMapView extends Component<MapViewProps> {
  camera = this.props.initialCamera;
  getCamera = jest.fn(async () => this.camera);
  setCamera = jest.fn((camera: Camera) => (this.camera = camera));
  animateCamera = jest.fn((camera: Camera) => (this.camera = camera));
  pointForCoordinate = jest.fn(async () => ({x: 10, y: 20}));
  coordinateForPoint = jest.fn(async () => ({latitude: 45.1, longitude: 25.1}));

  override render() {
    return <View>{this.props.children}</View>;
  }
}

import fc from 'fast-check';

import {
  calculateFitCamera,
  calculateViewport,
  projectToScreen,
  unprojectFromScreen,
} from './mapProjection';

const FRAME = {
  width: 390,
  height: 844,
  padding: {top: 100, right: 0, bottom: 300, left: 0},
};
const CAMERA = {center: {lat: 45.7225, lon: 25.6405}, zoom: 18};
const coordinateArbitrary = fc.record({
  lat: fc.double({min: 44, max: 48, noNaN: true}),
  lon: fc.double({min: 22, max: 28, noNaN: true}),
});

it("puts the camera's centre in the middle of the padded area", () => {
  expect(projectToScreen(CAMERA.center, CAMERA, FRAME)).toEqual({
    x: 195,
    y: 322,
  });
});

it('has the Web Mercator scale', () => {
  const equatorCamera = {center: {lat: 0, lon: 0}, zoom: 18};
  expect(
    calculateViewport(equatorCamera, FRAME, false).metersPerDp,
  ).toBeCloseTo(0.5972, 4);
});

it('converts a screen point back to its coordinate', () => {
  fc.assert(
    fc.property(coordinateArbitrary, coordinate => {
      const point = projectToScreen(coordinate, CAMERA, FRAME);
      const {lat, lon} = unprojectFromScreen(point, CAMERA, FRAME);
      expect(lat).toBeCloseTo(coordinate.lat, 9);
      expect(lon).toBeCloseTo(coordinate.lon, 9);
    }),
    {seed: 1},
  );
});

it('fits every point inside the padding and the margin', () => {
  fc.assert(
    fc.property(fc.array(coordinateArbitrary, {minLength: 1}), points => {
      const camera = calculateFitCamera(points, FRAME, {marginDp: 40});
      for (const point of points) {
        const {x, y} = projectToScreen(point, camera, FRAME);
        expect(Math.abs(x - 195)).toBeLessThan(155.01);
        expect(Math.abs(y - 322)).toBeLessThan(182.01);
      }
    }),
    {seed: 1},
  );
});

it('fits a single point at the maximum zoom', () => {
  expect(calculateFitCamera([CAMERA.center], FRAME, {maxZoom: 17}).zoom).toBe(
    17,
  );
});

import { clampOffset, getFittedSize, scaleAroundPoint } from './viewerGeometry';

const VIEWPORT = { width: 400, height: 800 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

it('keeps the focal point still while zooming', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: 400 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 100,
    y: 0,
  });
});

it.each([
  [0.5, 1],
  [9, 5],
])('limits a scale of %d to %d', (requestedScale, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, requestedScale, { x: 0, y: 0 }, VIEWPORT).scale).toBe(
    expectedScale,
  );
});

it("stops a zoomed landscape photo at the viewport's side, and centers it vertically", () => {
  const fittedSize = getFittedSize({ width: 1200, height: 900 }, VIEWPORT);

  expect(clampOffset({ scale: 2, x: 900, y: 900 }, fittedSize, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

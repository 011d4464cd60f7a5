import { clampZoom, getContainedSize, NO_ZOOM, scaleZoom } from '@/components/catalog/detail/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTRE = { x: 0, y: 0 };

describe('getContainedSize', () => {
  it.each([
    [2, { width: 400, height: 200 }],
    [0.25, { width: 200, height: 800 }],
  ])('fits an aspect ratio of %d into the viewport', (aspectRatio, expectedSize) => {
    expect(getContainedSize(aspectRatio, VIEWPORT)).toEqual(expectedSize);
  });
});

describe('scaleZoom', () => {
  it('keeps the focal point in place', () => {
    expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
  });

  it.each([
    [0.5, 1],
    [10, 4],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(scaleZoom(NO_ZOOM, factor, CENTRE).scale).toBe(expectedScale);
  });
});

describe('clampZoom', () => {
  const photoSize = { width: 400, height: 200 };

  it("stops the photo's edge at the viewport's", () => {
    expect(clampZoom({ scale: 2, x: 900, y: 0 }, photoSize, VIEWPORT).x).toBe(200);
  });

  it('centres a photo that is lower than the viewport', () => {
    expect(clampZoom({ scale: 2, x: 0, y: 300 }, photoSize, VIEWPORT).y).toBe(0);
  });
});

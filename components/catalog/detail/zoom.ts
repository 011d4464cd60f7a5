type Size = { width: number; height: number };

/** In points from the viewport's centre. */
type Point = { x: number; y: number };

/** The photo's magnification and the position of its centre. */
type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 4;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The size at which `contentFit="contain"` draws a photo of `aspectRatio` (width / height). */
export function getContainedSize(aspectRatio: number, viewport: Size): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Multiplies the scale by `factor`, within its limits, and keeps what is under `focalPoint` there. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: focalPoint.x + (zoom.x - focalPoint.x) * appliedFactor,
    y: focalPoint.y + (zoom.y - focalPoint.y) * appliedFactor,
  };
}

/** Stops the photo's edges at the viewport's, and centres it on an axis where it is smaller. */
export function clampZoom({ scale, x, y }: Zoom, photoSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photoSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photoSize.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

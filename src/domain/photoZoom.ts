export interface Size {
  width: number;
  height: number;
}

/** A photo's scale, and the offset of its centre from the centre of the viewport. */
interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 5;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset so that no edge of the zoomed `photo` moves into the `viewport`. */
export function clampZoom({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max((photo.width * fitScale * scale - viewport.width) / 2, 0);
  const maxY = Math.max((photo.height * fitScale * scale - viewport.height) / 2, 0);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor` and keeps the viewport point `focus` where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

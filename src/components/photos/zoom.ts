export interface Size {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, then a translation in points. */
type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 4;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** The largest size with the proportions of `content` that fits in `viewport`. */
export function fitSize(content: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * ratio, height: content.height * ratio };
}

/** Multiplies the scale by `factor`, and keeps the content under the viewport's `point` there. */
export function scaleAtPoint(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const centerX = point.x - viewport.width / 2;
  const centerY = point.y - viewport.height / 2;
  return {
    scale,
    x: centerX - (centerX - zoom.x) * ratio,
    y: centerY - (centerY - zoom.y) * ratio,
  };
}

/** Limits the translation, so that no edge of the scaled `content` moves into the viewport. */
export function clampTranslation({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(content.width * scale - viewport.width, 0) / 2;
  const maxY = Math.max(content.height * scale - viewport.height, 0) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

export interface Point {
  x: number;
  y: number;
}

/** A scale, and the photo's offset from the middle of its frame. */
export interface Zoom extends Point {
  scale: number;
}

export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };
const furthestScale = 5;

const within = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/**
 * Scales by `factor` and carries the part of the photo that was under `from` to `to`, both measured from the
 * frame's middle. The photo never leaves a gap at the frame's edge.
 */
export function zoomed(zoom: Zoom, factor: number, from: Point, to: Point, frame: Point): Zoom {
  const scale = within(zoom.scale * factor, 1, furthestScale);
  const offset = (axis: keyof Point) => {
    const slack = (frame[axis] * (scale - 1)) / 2;
    return within(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -slack, slack);
  };
  return { scale, x: offset('x'), y: offset('y') };
}

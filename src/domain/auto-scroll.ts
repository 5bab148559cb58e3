/** In points, measured from the top or bottom edge of the viewport. */
const EDGE_HEIGHT = 72;
/** In points per second, reached at the edge. */
const MAX_SPEED = 900;

export interface VerticalRange {
  top: number;
  bottom: number;
}

/**
 * Returns points per second, negative for scrolling up. `translationY` is the finger's movement since the drag began;
 * a drag that begins near an edge scrolls only once it moves towards that edge.
 */
export function getAutoScrollSpeed(pointerY: number, translationY: number, viewport: VerticalRange): number {
  const direction = Math.sign(translationY);
  const distanceToEdge = direction < 0 ? pointerY - viewport.top : viewport.bottom - pointerY;
  return distanceToEdge < EDGE_HEIGHT ? direction * MAX_SPEED * Math.min(1, 1 - distanceToEdge / EDGE_HEIGHT) : 0;
}

/** Returns `offset` plus `distance`, stopping once the end of `content` in that direction is visible. */
export function addScrollDistance(
  offset: number,
  distance: number,
  content: VerticalRange,
  viewportHeight: number,
): number {
  const minOffset = Math.min(offset, content.top);
  const maxOffset = Math.max(offset, content.bottom - viewportHeight);
  return Math.min(maxOffset, Math.max(minOffset, offset + distance));
}

const longestEdge = 1600;

export const jpegQuality = 0.8;

/** Never enlarges. */
export function compressedSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, longestEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

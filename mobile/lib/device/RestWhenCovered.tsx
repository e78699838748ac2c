import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its size, so its lists need no care. */
export function RestWhenCovered({ children }: { children: ReactNode }) {
  return children;
}

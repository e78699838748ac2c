import { groupThousands } from './money';

/** "1 sale" or "1,200 sales" */
export const countOf = (count: number, noun: string): string =>
  `${groupThousands(count)} ${noun}${count === 1 ? '' : 's'}`;

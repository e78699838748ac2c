import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof diceFor>;

/** The same name gives the same rolls. */
export function diceFor(name: string) {
  let rolls = 0;
  const nextBytes = () => createHash('md5').update(`${name}/${rolls++}`).digest();
  const below = (limit: number) => nextBytes().readUInt32BE() % limit;
  return {
    below,
    chance: (percent: number) => below(100) < percent,
    pick: <Value>(values: readonly Value[]): Value | undefined => values[below(values.length || 1)],
    id: () =>
      nextBytes()
        .toString('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
}

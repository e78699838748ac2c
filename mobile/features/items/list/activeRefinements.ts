import { ages, type Refinements } from '@booth/core/inventory/filter';
import { flags } from '@booth/core/inventory/flags';

/** Each filter in force, with the change that lifts it. */
export function activeRefinements(refinements: Refinements, money: (cents: number) => string) {
  const { tag, age, minCents, maxCents } = refinements;
  const active: { label: string; lifted: Partial<Refinements> }[] = refinements.flags.map((flag) => ({
    label: flags[flag].label,
    lifted: { flags: refinements.flags.filter((other) => other !== flag) },
  }));
  if (age) active.push({ label: ages[age].label, lifted: { age: null } });
  if (tag) active.push({ label: tag, lifted: { tag: null } });
  if (minCents !== null) active.push({ label: `From ${money(minCents)}`, lifted: { minCents: null } });
  if (maxCents !== null) active.push({ label: `Up to ${money(maxCents)}`, lifted: { maxCents: null } });
  return active;
}

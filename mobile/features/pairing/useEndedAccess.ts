import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';

/** What to tell someone whom a revocation has left with no booth and no mall. */
export function useEndedAccess(): string | undefined {
  const { reachable } = useBoothScope();
  const memberships = useRows('memberships');
  const [first] = memberships;
  if (!first || reachable.length > 0 || memberships.some(({ status }) => status === 'active'))
    return undefined;
  return `Your access to ${first.mall.name} has ended`;
}

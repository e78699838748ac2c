import type { Item } from '@booth/core/records';
import { Notice } from '@/components/Notice';

const TITLES_SHOWN = 3;

interface ItemsNoticeProps {
  title: string;
  advice: string;
  items: readonly Item[];
}

/** Names the items that something is wrong with. Shows nothing when there are none. */
export function ItemsNotice({ title, advice, items }: ItemsNoticeProps) {
  if (items.length === 0) return null;
  const named = items.slice(0, TITLES_SHOWN).map((item) => `“${item.title}”`);
  const more = items.length > TITLES_SHOWN ? ` and ${items.length - TITLES_SHOWN} more` : '';
  return <Notice tone="amber" title={title} message={`${named.join(', ')}${more}. ${advice}`} />;
}

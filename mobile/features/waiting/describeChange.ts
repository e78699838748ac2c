import { formatDay } from '@booth/core/localTime';
import { expenseKindNames } from '@booth/core/reports/expenses';
import { withQuantity } from '@booth/core/reports/rows';
import type { Command } from '@booth/core/schemas/commands';
import type { IconName } from '@/components/Icon';
import type { Books } from '@/lib/sync/books';

const actions: Record<Command['type'], string> = {
  'profile.update': 'Changed settings',
  'notification.read': 'Read a notification',
  'booth.create': 'New booth',
  'booth.update': 'Edited booth',
  'item.create': 'New item',
  'item.update': 'Edited item',
  'item.restock': 'Added stock',
  'item.addPhoto': 'Added a photo',
  'item.removePhoto': 'Removed a photo',
  'item.delete': 'Deleted item',
  'sale.create': 'New sale',
  'sale.update': 'Edited sale',
  'sale.delete': 'Deleted sale',
  'expense.create': 'New expense',
  'expense.update': 'Edited expense',
  'expense.changeAmount': 'Changed an expense’s amount',
  'expense.delete': 'Deleted expense',
};

const icons = {
  profile: 'person-outline',
  notification: 'notifications-outline',
  booth: 'storefront-outline',
  item: 'pricetag-outline',
  sale: 'receipt-outline',
  expense: 'card-outline',
} as const satisfies Record<string, IconName>;

const subjectOf = (command: Command) => command.type.split('.')[0] as keyof typeof icons;

function actionOf(command: Command): string {
  if (command.type !== 'sale.update' || command.returnedOn === undefined) return actions[command.type];
  return command.returnedOn ? 'Return' : 'Return taken back';
}

function nameOf(command: Command, books: Books): string | null | undefined {
  switch (subjectOf(command)) {
    case 'booth':
      return books.lastKnown('booths', command.id)?.name;
    case 'item':
      return books.lastKnown('items', command.id)?.title ?? ('title' in command ? command.title : null);
    case 'sale': {
      const sale = books.lastKnown('sales', command.id) ?? (command.type === 'sale.create' ? command : null);
      const title = books.lastKnown('items', sale?.itemId)?.title ?? sale?.freeTitle;
      return title && withQuantity(title, sale?.quantity ?? 1);
    }
    case 'expense':
      return books.lastKnown('expenses', command.id)?.note;
    default:
      return null;
  }
}

/** A change in the vendor's words: "New sale: Brass lamp". */
export function describeChange(command: Command, books: Books): { title: string; icon: IconName } {
  const name = nameOf(command, books);
  return { title: actionOf(command) + (name ? `: ${name}` : ''), icon: icons[subjectOf(command)] };
}

/** Enough to recognise a refused change by, or to enter it again. */
export function figuresOf(
  command: Command,
  books: Books,
  money: (cents: number) => string,
): string | undefined {
  if (command.type === 'item.restock') return `${command.units} more`;
  const sale = books.lastKnown('sales', command.id);
  if (sale) return `${money(sale.priceCents)} · ${formatDay(sale.soldOn)}`;
  const expense = books.lastKnown('expenses', command.id);
  if (expense) {
    const { amountCents } = command.type === 'expense.changeAmount' ? command : expense;
    return `${money(amountCents)} · ${expenseKindNames[expense.kind]}`;
  }
  const item = books.lastKnown('items', command.id);
  return item && money(item.priceCents);
}

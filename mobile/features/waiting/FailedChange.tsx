import type { Command } from '@booth/core/schemas/commands';
import type { Problem } from '@booth/core/wire';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { Row } from '@/components/Row';
import { Inline } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { useBooks } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { retryFailed } from '@/lib/store/writes';
import type { Books } from '@/lib/sync/books';
import type { OutboxEntry } from '@/lib/sync/entry';
import { describeChange, figuresOf } from './describeChange';
import { DiscardSheet } from './DiscardSheet';
import { useRemedy } from './useRemedy';
import { useRepair } from './useRepair';

/** The form in which the refused record can be corrected, if it has one. */
function formFor(command: Command, books: Books) {
  const { type, id } = command;
  if (!/\.(create|update)$/.test(type) || 'returnedOn' in command) return undefined;
  if (books.row('items', id)) return { name: 'ItemForm', params: { itemId: id } } as const;
  if (books.row('sales', id)) return { name: 'SaleForm', params: { saleId: id } } as const;
  if (books.row('expenses', id)) return { name: 'ExpenseForm', params: { expenseId: id } } as const;
  if (books.row('booths', id)) return { name: 'BoothForm', params: { boothId: id } } as const;
  return undefined;
}

export function FailedChange({ entry, problem }: { entry: OutboxEntry; problem: Problem }) {
  const { key, command } = entry;
  const books = useBooks();
  const navigation = useNavigation();
  const repair = useRepair();
  const [discarding, setDiscarding] = useState(false);
  const form = formFor(command, books);
  const remedy = useRemedy(entry);
  const money = useMoneyFormat();
  return (
    <Card>
      <Row
        {...describeChange(command, books)}
        hint={figuresOf(command, books, money)}
        tone="red"
        trailing={<SyncMark state="failed" />}
      />
      <Text tone="red">{problem.message}</Text>
      <Hint text={remedy?.advice} />
      {remedy && <Button label={remedy.label} size="small" onPress={remedy.onPress} />}
      <Inline>
        {form && (
          <Button
            label="Fix"
            variant="outline"
            size="small"
            icon="create-outline"
            onPress={() => navigation.dispatch(CommonActions.navigate(form.name, form.params))}
          />
        )}
        <Button label="Try again" variant="outline" size="small" onPress={() => repair(retryFailed(key))} />
        <Button label="Discard" variant="plainDanger" size="small" onPress={() => setDiscarding(true)} />
      </Inline>
      {discarding && <DiscardSheet entry={entry} onClose={() => setDiscarding(false)} />}
    </Card>
  );
}

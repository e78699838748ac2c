import { useState } from 'react';
import { exportKinds, exportTable, type ExportKind } from '@booth/core/exports/tables';
import { Button } from '@/components/Button';
import { Row, type RowProps } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { countOf } from '@booth/core/countOf';
import { useCountedBooks } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from './shareCsv';

const looks: Record<ExportKind, Pick<RowProps, 'title' | 'icon' | 'tone'> & { noun: string }> = {
  items: { title: 'Items', noun: 'item', icon: 'pricetags-outline', tone: 'purple' },
  sales: { title: 'Sales', noun: 'sale', icon: 'receipt-outline', tone: 'green' },
  expenses: { title: 'Expenses', noun: 'expense', icon: 'wallet-outline', tone: 'accent' },
};

export function Spreadsheets() {
  const books = useCountedBooks();
  const today = useToday();
  const [making, setMaking] = useState<ExportKind | null>(null);

  async function save(kind: ExportKind) {
    const rows = {
      booths: books.list('booths'),
      items: books.list('items'),
      sales: books.list('sales'),
      expenses: books.list('expenses'),
    };
    setMaking(kind);
    await shareCsv(`${kind}-${today}.csv`, () => exportTable(kind, rows, today));
    setMaking(null);
  }

  return (
    <SectionCard title="Spreadsheets">
      <Text color="secondary">
        CSV files of all your booths, for Excel, Numbers or Sheets. They work with no signal too.
      </Text>
      {exportKinds.map((kind) => {
        const { noun, ...look } = looks[kind];
        return (
          <Row
            key={kind}
            {...look}
            hint={countOf(books.list(kind).length, noun)}
            trailing={
              <Button
                label="Save"
                spokenLabel={`Save ${kind}`}
                variant="outline"
                size="small"
                busy={making === kind}
                onPress={() => save(kind)}
              />
            }
          />
        );
      })}
    </SectionCard>
  );
}

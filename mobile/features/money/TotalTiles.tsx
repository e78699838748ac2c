import type { PeriodReport } from '@booth/core/reports/periodReport';
import { Columns } from '@/components/Columns';
import { Tile } from '@/components/Tile';
import type { SalesFigure } from '@/features/sales/list/salesFigure';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { countOf } from '@booth/core/countOf';

export interface TotalLinks {
  onOpenSales: (figure: SalesFigure) => void;
  onOpenExpenses: () => void;
}

export function TotalTiles({ report, onOpenSales, onOpenExpenses }: TotalLinks & { report: PeriodReport }) {
  const money = useMoneyFormat();
  const { saleCount, returnCount } = report;
  const returns = returnCount > 0 ? `, less ${countOf(returnCount, 'return')}` : '';
  return (
    <>
      <Columns>
        <Tile
          icon="cash-outline"
          tone="green"
          label="Sales"
          figure={money(report.salesCents)}
          hint={countOf(saleCount, 'sale') + returns}
          onPress={() => onOpenSales('salesCents')}
        />
        <Tile
          icon="card-outline"
          tone="purple"
          label="Fees"
          figure={money(report.feeCents)}
          hint={
            report.salesCents > 0
              ? `${Math.round((100 * report.feeCents) / report.salesCents)}% of sales`
              : undefined
          }
          onPress={() => onOpenSales('feeCents')}
        />
      </Columns>
      <Columns>
        <Tile
          icon="pricetags-outline"
          tone="blue"
          label="Cost of goods"
          hint="Known costs"
          figure={money(report.costCents)}
          onPress={() => onOpenSales('costCents')}
        />
        <Tile
          icon="receipt-outline"
          tone="accent"
          label="Expenses"
          hint="Rent and the rest"
          figure={money(report.expensesCents)}
          onPress={onOpenExpenses}
        />
      </Columns>
    </>
  );
}

import type { Booth } from '@booth/core/records';
import { periodReport } from '@booth/core/reports/periodReport';
import { periodOfMonth, rangeOf, wholeMonthOf, type Period } from '@booth/core/reports/periods';
import { useNavigation } from '@react-navigation/native';
import type { SalesFigure } from '@/features/sales/list/salesFigure';
import { useToday } from '@/hooks/useToday';
import { ArchivedRentNotices } from '../expenses/ArchivedRentNotices';
import { BoothComparison } from './BoothComparison';
import { CostUnknownCard } from './CostUnknownCard';
import { MonthlyChart } from './MonthlyChart';
import { NetHero } from './NetHero';
import { RentCoveredCard } from './RentCoveredCard';
import { TotalTiles } from './TotalTiles';
import { useOpenSalesBehind } from './useOpenSalesBehind';
import { useReportRows } from './useReportRows';

interface IndependentMoneyProps {
  booths: readonly Booth[];
  period: Period;
  onOpenPeriod: (period: Period) => void;
}

export function IndependentMoney({ booths, period, onOpenPeriod }: IndependentMoneyProps) {
  const navigation = useNavigation();
  const today = useToday();
  const rows = useReportRows(booths);
  const range = rangeOf(period, today);
  const report = periodReport(rows, range, today);
  const month = wholeMonthOf(range);
  const openSales = useOpenSalesBehind(range);
  const links = {
    onOpenSales: (figure: SalesFigure) => openSales('Sales and returns', booths, figure),
    onOpenExpenses: () => navigation.navigate('Expenses', { period }),
  };
  return (
    <>
      <NetHero rows={rows} range={range} report={report} {...links} />
      <TotalTiles report={report} {...links} />
      <CostUnknownCard count={report.costUnknownCount} range={range} booths={booths} />
      {month && <RentCoveredCard rows={rows} month={month} />}
      <ArchivedRentNotices booths={booths} expenses={rows.expenses} />
      {(rows.sales.length > 0 || rows.expenses.length > 0) && (
        <MonthlyChart
          rows={rows}
          range={range}
          onOpenMonth={(opened) => onOpenPeriod(periodOfMonth(opened, today))}
        />
      )}
      <BoothComparison rows={rows} booths={booths} range={range} />
    </>
  );
}

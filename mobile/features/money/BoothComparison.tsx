import type { DayRange } from '@booth/core/calendar';
import type { Booth } from '@booth/core/records';
import { boothReports, hasActivity, type BoothReport } from '@booth/core/reports/periodReport';
import type { ReportRows } from '@booth/core/reports/rows';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { Heading } from '@/components/Heading';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';
import { useToday } from '@/hooks/useToday';
import { Amount } from './Amount';
import { useOpenSalesBehind } from './useOpenSalesBehind';

interface BoothComparisonProps {
  rows: ReportRows;
  booths: readonly Booth[];
  range: DayRange;
}

const lines = [
  { label: 'Sales', figure: 'salesCents' },
  { label: 'Net', figure: 'netCents' },
  { label: 'After expenses', figure: 'afterExpensesCents' },
] as const;

export function BoothComparison({ rows, booths, range }: BoothComparisonProps) {
  const today = useToday();
  const openSales = useOpenSalesBehind(range);
  if (booths.length < 2) return null;
  const reports = boothReports(rows, booths, range, today).filter(
    (report) => !report.booth.archived || hasActivity(report),
  );
  if (reports.length < 2) return null;
  return (
    <>
      <Heading style={styles.heading}>Booth by booth</Heading>
      <Columns>
        {reports.map((report) => (
          <BoothColumn
            key={report.booth.id}
            report={report}
            onPress={() => openSales(report.booth.name, [report.booth])}
          />
        ))}
      </Columns>
    </>
  );
}

function BoothColumn({ report, onPress }: { report: BoothReport; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.name}>
        <Text variant="strong" numberOfLines={2}>
          {report.booth.name}
        </Text>
        {report.booth.archived && <Pill label="Archived" tone="slate" />}
      </View>
      <Divider />
      {lines.map(({ label, figure }) => (
        <View key={figure}>
          <Text variant="hint" color="muted">
            {label}
          </Text>
          <Amount cents={report[figure]} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs },
  card: { flexGrow: 1, gap: space.sm, padding: space.md },
  // It takes the spare height, so that figures line up across booths whose names differ in length.
  name: { flexGrow: 1, gap: space.xs },
});

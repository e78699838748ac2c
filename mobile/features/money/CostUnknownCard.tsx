import type { DayRange } from '@booth/core/calendar';
import type { Booth } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { countOf } from '@booth/core/countOf';

interface CostUnknownCardProps {
  count: number;
  range: DayRange;
  booths: readonly Booth[];
}

export function CostUnknownCard({ count, range, booths }: CostUnknownCardProps) {
  const navigation = useNavigation();
  if (count === 0) return null;
  return (
    <Card>
      <Row
        icon="help-circle-outline"
        tone="amber"
        title={`${countOf(count, 'sale')}: cost unknown`}
        hint="Fill in what you paid"
        onPress={() => navigation.navigate('MissingCosts', { range, boothIds: booths.map(({ id }) => id) })}
      />
    </Card>
  );
}

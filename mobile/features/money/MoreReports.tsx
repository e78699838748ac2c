import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';

export function MoreReports() {
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        icon="ribbon-outline"
        tone="purple"
        title="What sells, what sits"
        hint="Best sellers and stock by age"
        onPress={() => navigation.navigate('WhatSells')}
      />
      <Divider />
      <Row
        icon="document-text-outline"
        tone="blue"
        title="Year summary"
        hint="The year’s figures, ready to share"
        onPress={() => navigation.navigate('YearSummary')}
      />
    </Card>
  );
}

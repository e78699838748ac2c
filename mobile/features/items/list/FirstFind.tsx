import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { UnlessAccessEnded } from '@/features/pairing/UnlessAccessEnded';
import { UnfinishedFind } from './UnfinishedFind';
import { useAddItem } from './useAddItem';

export function FirstFind() {
  const navigation = useNavigation();
  const addItem = useAddItem();
  return (
    <Page>
      <UnfinishedFind />
      <UnlessAccessEnded>
        <EmptyState
          icon="pricetags-outline"
          title="Add your first find"
          hint="A title and a price are enough. It works with no signal, too."
          action={{ label: 'Add item', icon: 'add', onPress: addItem }}
        />
      </UnlessAccessEnded>
      <Card>
        <Row
          title="Quick add"
          hint="Photograph a whole haul, price it later"
          icon="flash-outline"
          tone="accent"
          onPress={() => navigation.navigate('QuickAdd')}
        />
        <Divider />
        <Row
          title="Import a spreadsheet"
          hint="Bring the list you already keep"
          icon="document-text-outline"
          tone="green"
          onPress={() => navigation.navigate('Import', { kind: 'items' })}
        />
      </Card>
    </Page>
  );
}

import { formatDay } from '@booth/core/localTime';
import type { Sale } from '@booth/core/records';
import { saleTitle } from '@booth/core/reports/rows';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Photo } from '@/components/Photo';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { useSoldItem } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useSyncState } from '@/hooks/useSync';
import { RefusedSale } from './RefusedSale';
import { SaleActions } from './SaleActions';
import { SaleFacts } from './SaleFacts';

export function SaleDetail({ sale }: { sale: Sale }) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const item = useSoldItem(sale);
  const openItem =
    item?.deletedAt === null ? () => navigation.navigate('ItemDetail', { itemId: item.id }) : undefined;
  const syncState = useSyncState(sale.id);
  const isOwn = sale.source === 'self';
  const feeFate = sale.feeRefunded ? 'The fee came back.' : 'The fee did not come back.';

  const share = (
    <IconButton
      icon="share-outline"
      label="Share this sale"
      variant="onNavy"
      onPress={() => navigation.navigate('Celebration', { saleIds: [sale.id] })}
    />
  );
  const edit = (
    <Button
      label="Edit sale"
      icon="create-outline"
      onPress={() => navigation.navigate('SaleForm', { saleId: sale.id })}
    />
  );

  return (
    <Screen title="Sale" actions={sale.returnedOn === null && share} footer={isOwn && edit}>
      <RefusedSale saleId={sale.id} />
      <Card style={styles.summary} onPress={openItem}>
        {item?.photoUrl && <Photo url={item.photoUrl} style={styles.photo} />}
        <Stack gap="xs" style={styles.words}>
          <Heading>{saleTitle(sale, { get: () => item })}</Heading>
          <Text variant="figure" color="accent">
            {money(sale.priceCents)}
          </Text>
          <SyncMark state={syncState} />
        </Stack>
        {openItem && <Icon name="chevron-forward" color="muted" />}
      </Card>
      {sale.returnedOn && (
        <Notice
          tone="amber"
          icon="arrow-undo-outline"
          message={`Returned on ${formatDay(sale.returnedOn)}. ${sale.feeCents > 0 ? feeFate : ''}`}
        />
      )}
      <SaleFacts sale={sale} item={item} />
      {isOwn ? (
        <SaleActions sale={sale} />
      ) : (
        <Notice message="The mall recorded this sale. Ask the mall if it needs correcting." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 84, height: 84 },
  words: { flex: 1 },
});

import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ActionBar } from '@/features/items/detail/ActionBar';
import { Facts } from '@/features/items/detail/Facts';
import { Gallery } from '@/features/items/detail/Gallery';
import { Headline } from '@/features/items/detail/Headline';
import { ItemNotices } from '@/features/items/detail/ItemNotices';
import { SaleHistory } from '@/features/items/detail/SaleHistory';
import { ItemGone } from '@/features/items/ItemGone';
import { useRow } from '@/hooks/useBooks';
import { ItemActions } from './sheets';

export default function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const item = useRow('items', itemId);
  const [showsActions, setShowsActions] = useState(false);
  if (!item) return <ItemGone />;

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label="Edit"
        variant="onNavy"
        onPress={() => navigation.navigate('ItemForm', { itemId })}
      />
      <IconButton
        icon="ellipsis-vertical"
        label="More actions"
        variant="onNavy"
        onPress={() => setShowsActions(true)}
      />
    </>
  );
  return (
    <Screen
      title="Item details"
      subtitle={`SKU ${item.sku}`}
      actions={actions}
      footer={<ActionBar item={item} />}
    >
      <Gallery item={item} />
      <Headline item={item} />
      <ItemNotices item={item} />
      <Facts item={item} />
      <SaleHistory itemId={itemId} />
      {showsActions && (
        <ItemActions items={[item]} onClose={() => setShowsActions(false)} onDeleted={navigation.goBack} />
      )}
    </Screen>
  );
}

import type { Item } from '@booth/core/records';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { BarcodeScanner } from '@/components/BarcodeScanner';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { ItemLine } from '@/features/items/ItemLine';
import { itemsWithSku } from '@/features/items/itemsWithSku';
import { useBooks } from '@/hooks/useBooks';
import { haptics } from '@/lib/device/haptics';

/** Looks in every booth, whichever is selected: the tag in hand may be from any of them. */
export default function ScanTagScreen({ navigation }: ScreenProps<'ScanTag'>) {
  const books = useBooks();
  const [sku, setSku] = useState('');
  const [matches, setMatches] = useState<Item[] | null>(null);
  const open = ({ id }: Item) => navigation.replace('ItemDetail', { itemId: id });

  function lookUp(code: string) {
    const found = itemsWithSku(books, books.list('booths'), code);
    setSku(code);
    setMatches(found);
    if (found.length !== 1 || !found[0]) return;
    haptics.success();
    open(found[0]);
  }

  const problem =
    sku.trim() === ''
      ? 'Type the SKU from the tag.'
      : `No item has the SKU ${sku}. Check it, or search by title.`;
  return (
    <Screen title="Scan a tag" subtitle="Point the camera at its barcode">
      <BarcodeScanner onScan={lookUp} />
      <TextField
        label="Or type the SKU"
        value={sku}
        error={matches?.length === 0 ? problem : undefined}
        onChangeText={(text) => {
          setSku(text);
          setMatches(null);
        }}
        onSubmitEditing={() => lookUp(sku)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={<IconButton icon="arrow-forward" label="Find this SKU" onPress={() => lookUp(sku)} />}
      />
      {matches && matches.length > 1 && (
        <SectionCard title="More than one booth has this SKU">
          {matches.map((item) => (
            <ItemLine
              key={item.id}
              item={item}
              hint={books.row('booths', item.boothId)?.name}
              onPress={() => open(item)}
            />
          ))}
        </SectionCard>
      )}
    </Screen>
  );
}

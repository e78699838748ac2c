import { limits } from '@booth/core/limits';
import type { Item } from '@booth/core/records';
import { itemsToSell, onlyItemTitled } from '@booth/core/selling/itemsToSell';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarcodeScanner } from '@/components/BarcodeScanner';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { itemsWithSku } from '@/features/items/itemsWithSku';
import { useRows, useSoldItem } from '@/hooks/useBooks';
import { useAppStore } from '@/hooks/useStore';
import { haptics } from '@/lib/device/haptics';
import type { FieldErrors } from '@/lib/forms/fieldReader';
import { ItemOnOffer } from './ItemOnOffer';
import type { SaleEntry } from './saleEntry';

interface WhatSoldFieldProps {
  entry: SaleEntry;
  errors: FieldErrors;
  boothId: string;
  unitsFree: (item: Item) => number;
  onChange: (typed: Partial<SaleEntry>) => void;
  /** Called once the vendor has said what sold, to move on to the price. */
  onDone?: () => void;
  /** `browse` offers the newest items before anything is typed. `type` takes the keyboard instead. */
  start: 'browse' | 'type' | 'wait';
}

const label = 'What sold';
const matchesShown = 4;

/** One field for both kinds of sale: it searches the items, and is the sale's title if none is picked. */
export function WhatSoldField(props: WhatSoldFieldProps) {
  const { entry, errors, boothId, unitsFree, onChange, onDone, start } = props;
  const store = useAppStore();
  const items = useRows('items');
  const booths = useRows('booths').filter(({ mallId }) => mallId === null);
  const [scan, setScan] = useState<{ problem?: string } | null>(null);
  const picked = useSoldItem(entry);
  const error = errors.itemId ?? errors.freeTitle;

  if (entry.itemId) {
    const unpick = (
      <IconButton
        icon="close"
        label="Change item"
        variant="outline"
        onPress={() => onChange({ itemId: null })}
      />
    );
    return (
      <Field label={label} error={error}>
        {picked?.deletedAt === null ? (
          <ItemOnOffer item={picked} unitsFree={unitsFree(picked)} saleBoothId={boothId} trailing={unpick} />
        ) : (
          <Row
            title={picked ? `“${picked.title}” was deleted` : 'This item is not on this device'}
            trailing={unpick}
          />
        )}
      </Field>
    );
  }

  const shelf = { boothId, booths, unitsFree };
  const isTyped = entry.freeTitle.trim() !== '';
  const matches = isTyped || start === 'browse' ? itemsToSell(items, shelf, entry.freeTitle) : [];

  function pick(item: Item) {
    onDone?.();
    onChange({ itemId: item.id, freeTitle: entry.freeTitle });
  }

  /** A sold item is found too, so that its tag gets "already sold" and not a sale named after a SKU. */
  function itemTagged(code: string) {
    const tagged = itemsWithSku(store.getState().sync.books, booths, code);
    return tagged.find((item) => item.boothId === boothId) ?? tagged[0];
  }

  function finishTyping() {
    const item = itemTagged(entry.freeTitle) ?? onlyItemTitled(matches, entry.freeTitle);
    if (item) pick(item);
    else onDone?.();
  }

  function readTag(code: string) {
    const item = itemTagged(code);
    if (!item)
      return setScan({ problem: `No item for sale has the SKU “${code.slice(0, limits.skuLength)}”.` });
    if (unitsFree(item) <= 0) return setScan({ problem: `None of “${item.title}” are left to sell.` });
    haptics.tap();
    setScan(null);
    pick(item);
  }

  const freeTextHint =
    matches.length > 0
      ? 'Tap the item, or go on to save it without one.'
      : 'Not in your items, so it is saved as typed.';
  return (
    <Stack gap="sm">
      <TextField
        label={label}
        placeholder="Title, SKU or anything"
        value={entry.freeTitle}
        onChangeText={(freeTitle) => onChange({ freeTitle })}
        onSubmitEditing={finishTyping}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="next"
        autoComplete="off"
        autoFocus={start === 'type'}
        maxLength={limits.titleLength}
        error={error}
        hint={isTyped ? freeTextHint : undefined}
        boxStyle={styles.box}
        trailing={<IconButton icon="barcode-outline" label="Scan a tag" onPress={() => setScan({})} />}
      />
      {matches.slice(0, matchesShown).map((item) => (
        <ItemOnOffer
          key={item.id}
          item={item}
          unitsFree={unitsFree(item)}
          saleBoothId={boothId}
          onPress={() => pick(item)}
        />
      ))}
      {matches.length > matchesShown && (
        <Text variant="hint" color="muted">
          {`${(matches.length - matchesShown).toLocaleString()} more. Type a word or the SKU to narrow them.`}
        </Text>
      )}
      {scan && (
        <Sheet title="Scan a tag" onClose={() => setScan(null)}>
          <BarcodeScanner onScan={readTag} />
          {scan.problem && <Notice tone="red" message={scan.problem} />}
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 2 },
});

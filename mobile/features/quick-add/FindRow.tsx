import { currencySymbols, plainAmount } from '@booth/core/money';
import type { Item } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { InputBox, type InputHandle } from '@/components/InputBox';
import { Notice } from '@/components/Notice';
import { Photo } from '@/components/Photo';
import { Inline, Stack } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/layout';
import { useCurrency, useMoneyFormat } from '@/hooks/useCurrency';
import { useSyncState } from '@/hooks/useSync';
import type { RunPrices } from './useRunPrices';

interface FindRowProps {
  find: Item;
  prices: RunPrices;
  priceRef: Ref<InputHandle>;
  onNext: () => void;
}

export function FindRow({ find, prices, priceRef, onNext }: FindRowProps) {
  const navigation = useNavigation();
  const money = useMoneyFormat();
  const symbol = currencySymbols[useCurrency()];
  const syncState = useSyncState(find.id);
  const error = prices.errors[find.id];
  return (
    <Stack gap="xs">
      <View style={styles.row}>
        <Touchable
          onPress={() => navigation.navigate('ItemDetail', { itemId: find.id })}
          style={[styles.row, styles.grow]}
        >
          <Photo url={find.photoUrl} style={styles.photo} />
          <View style={styles.grow}>
            <Text variant="strong" numberOfLines={2}>
              {find.title}
            </Text>
            <Inline gap="xs">
              {find.costCents !== null && (
                <Text variant="hint" color="muted">
                  Cost {money(find.costCents)}
                </Text>
              )}
              <SyncMark state={syncState} />
            </Inline>
          </View>
        </Touchable>
        <InputBox
          ref={priceRef}
          label={`Price of ${find.title}`}
          placeholder="Price"
          leading={<Text color="muted">{symbol}</Text>}
          inputMode="decimal"
          autoComplete="off"
          selectTextOnFocus
          enterKeyHint="next"
          invalid={Boolean(error)}
          value={prices.typed[find.id] ?? (find.priceCents === 0 ? '' : plainAmount(find.priceCents))}
          onChangeText={(text) => prices.type(find.id, text)}
          onBlur={prices.saveTyped}
          onSubmitEditing={onNext}
          boxStyle={styles.price}
        />
      </View>
      {error && <Notice tone="red" message={error} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
  photo: { width: 48, height: 48 },
  price: { width: 104, gap: space.xs, paddingHorizontal: space.sm },
});

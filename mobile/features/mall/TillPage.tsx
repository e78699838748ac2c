import { limits } from '@booth/core/limits';
import type { MallItem } from '@booth/core/mall/wire';
import { useState } from 'react';
import { BarcodeScanner } from '@/components/BarcodeScanner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { Desk } from './desk';
import { Fetched } from './Fetched';
import { TillSaleSheet } from './TillSaleSheet';
import { useMallView } from './useMallView';

/** A whole SKU, scanned or ended with Enter, opens its sale at once unless two booths share it. */
export function TillPage({ desk }: { desk: Desk }) {
  const money = useMoneyFormat();
  const [search, setSearch] = useState({ sku: '', isWhole: false });
  const [isScanning, setIsScanning] = useState(false);
  const [tapped, setTapped] = useState<MallItem>();
  const sku = search.sku.trim();
  const found = useMallView(sku ? desk.api.itemsBySku(sku) : null);
  const exact = found.data?.items.filter((item) => item.exact) ?? [];
  const selling = tapped ?? (search.isWhole && exact.length === 1 ? exact[0] : undefined);

  function searchFor(typed: string, isWhole = false) {
    setTapped(undefined);
    setSearch({ sku: typed.slice(0, limits.skuLength), isWhole });
  }

  function finishSale({ title }: MallItem) {
    searchFor('');
    showToast({ message: `Sold “${title}”.` });
  }

  return (
    <>
      <SearchField
        label="Search by SKU"
        value={search.sku}
        onChangeText={(typed) => searchFor(typed)}
        onSubmitEditing={() => searchFor(sku, true)}
      />
      <Button
        label={isScanning ? 'Stop scanning' : 'Scan a tag'}
        icon="barcode-outline"
        variant="outline"
        onPress={() => setIsScanning(!isScanning)}
      />
      {isScanning && !selling && <BarcodeScanner onScan={(code) => searchFor(code, true)} />}
      {exact.length > 1 && (
        <Notice tone="amber" message="More than one booth has this SKU. Choose the one on the tag." />
      )}
      {sku === '' ? (
        !isScanning && (
          <EmptyState
            icon="pricetag-outline"
            title="Find the item"
            hint="Scan its tag, or type the start of its SKU."
          />
        )
      ) : (
        <Fetched view={found}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="search-outline"
                title="Nothing in stock has this SKU"
                hint="Check the tag. The item may be sold, or its vendor may not have added it yet."
              />
            ) : (
              <Card>
                {items.map((item) => (
                  <Row
                    key={item.id}
                    title={item.title}
                    hint={`${item.boothName} · SKU ${item.sku}`}
                    trailing={
                      <Text variant="strong" color="primary">
                        {money(item.priceCents)}
                      </Text>
                    }
                    onPress={() => setTapped(item)}
                  />
                ))}
              </Card>
            )
          }
        </Fetched>
      )}
      {selling && (
        <TillSaleSheet
          key={selling.id}
          desk={desk}
          item={selling}
          onClose={() => searchFor(sku)}
          onSold={() => finishSale(selling)}
        />
      )}
    </>
  );
}

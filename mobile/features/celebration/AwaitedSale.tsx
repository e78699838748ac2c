import { useEffect, useEffectEvent, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { Screen } from '@/components/Screen';
import { SaleGone } from '@/features/sales/SaleGone';
import { useSyncNow } from '@/hooks/useSync';
import type { Link } from '@/lib/sync/engine';

/** A notification can arrive before its sale. Only a finished sync shows that the sale is gone. */
export function AwaitedSale() {
  const syncNow = useSyncNow();
  const [link, setLink] = useState<Link | null>(null);
  const fetchSale = () => void syncNow().then(setLink);
  const onShown = useEffectEvent(fetchSale);
  useEffect(() => onShown(), []);

  function tryAgain() {
    setLink(null);
    fetchSale();
  }

  if (link === 'online') return <SaleGone />;
  return (
    <Screen title="Sale">
      {link === null ? (
        <Loading label="Fetching your sale" />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="This sale has not arrived yet"
          hint="It will show here as soon as you have a connection."
          action={{ label: 'Try again', onPress: tryAgain }}
        />
      )}
    </Screen>
  );
}

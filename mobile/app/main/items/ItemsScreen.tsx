import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';

export default function ItemsScreen() {
  return (
    <Page>
      <EmptyState icon="albums-outline" title="Items" />
    </Page>
  );
}

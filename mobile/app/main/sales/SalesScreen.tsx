import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';

export default function SalesScreen() {
  return (
    <Page>
      <EmptyState icon="albums-outline" title="Sales" />
    </Page>
  );
}

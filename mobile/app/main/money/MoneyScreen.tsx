import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';

export default function MoneyScreen() {
  return (
    <Page>
      <EmptyState icon="albums-outline" title="Money" />
    </Page>
  );
}

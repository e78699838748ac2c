import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';

export default function MallScreen() {
  return (
    <Page>
      <EmptyState icon="albums-outline" title="Mall" />
    </Page>
  );
}

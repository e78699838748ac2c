import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';

export default function ScheduleScreen() {
  return (
    <Page>
      <EmptyState icon="albums-outline" title="Schedule" />
    </Page>
  );
}

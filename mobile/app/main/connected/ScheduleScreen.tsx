import { RefreshControl } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { UnlessAccessEnded } from '@/features/pairing/UnlessAccessEnded';
import { MallSyncNote } from '@/features/sales/list/MallSyncNote';
import { CreditBalances } from '@/features/schedule/CreditBalances';
import { WorkdayCalendar } from '@/features/schedule/WorkdayCalendar';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { usePullToRefresh } from '@/hooks/useSync';

export default function ScheduleScreen() {
  const { selected } = useBoothScope();
  const refresh = usePullToRefresh();
  const malls = useRows('memberships')
    .filter(({ status, mallId }) => status === 'active' && (!selected || selected.mallId === mallId))
    .map(({ mall }) => mall);
  const scheduling = malls.filter(({ scheduleEnabled }) => scheduleEnabled);
  return (
    <Page refreshControl={<RefreshControl {...refresh} />}>
      <CreditBalances malls={malls.filter(({ workCreditsEnabled }) => workCreditsEnabled)} />
      {scheduling.length > 0 ? (
        <WorkdayCalendar malls={scheduling} />
      ) : (
        <UnlessAccessEnded>
          <EmptyState
            icon="calendar-outline"
            title="Your mall has not enabled scheduling"
            hint="Workdays show here when a connected mall assigns them."
          />
        </UnlessAccessEnded>
      )}
      {malls.length > 0 && <MallSyncNote />}
    </Page>
  );
}

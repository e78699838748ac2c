import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { BoothPage } from '@/features/mall/BoothPage';
import { BoothsPage } from '@/features/mall/BoothsPage';
import type { Desk } from '@/features/mall/desk';
import { Fetched } from '@/features/mall/Fetched';
import { PeoplePage } from '@/features/mall/PeoplePage';
import { SalesPage } from '@/features/mall/SalesPage';
import { SettingsPage } from '@/features/mall/SettingsPage';
import { TillPage } from '@/features/mall/TillPage';
import { useMallView } from '@/features/mall/useMallView';
import { WorkdaysPage } from '@/features/mall/WorkdaysPage';
import { mallApi } from '@/services/mall';

const titles = {
  till: 'Record sale',
  sales: 'Mall sales',
  booths: 'Booths',
  booth: 'Booth',
  people: 'Vendors and staff',
  workdays: 'Workdays',
  settings: 'Mall settings',
};

const pages = {
  till: TillPage,
  sales: SalesPage,
  booths: BoothsPage,
  people: PeoplePage,
  workdays: WorkdaysPage,
  settings: SettingsPage,
};

export default function ConsoleScreen({ route: { params } }: ScreenProps<'MallConsole'>) {
  const api = mallApi(params.mallId);
  const view = useMallView(api.overview());

  function pageAt(desk: Desk) {
    if (params.page === 'booth') {
      const booth = desk.booths.find(({ id }) => id === params.boothId);
      return booth && <BoothPage desk={desk} booth={booth} />;
    }
    const Page = pages[params.page];
    return <Page desk={desk} />;
  }

  return (
    <Screen title={titles[params.page]} subtitle={view.data?.mall.name}>
      <Fetched view={view}>
        {(overview) =>
          pageAt({ ...overview, api, isManager: overview.role === 'manager', reload: view.reload })
        }
      </Fetched>
    </Screen>
  );
}

import type { MallBooth } from '@booth/core/mall/wire';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Row } from '@/components/Row';
import { BoothSheet } from './BoothSheet';
import { CreditsSection } from './CreditsSection';
import { vendorOf, type Desk } from './desk';
import { Fetched } from './Fetched';
import { PayoutsSection } from './PayoutsSection';
import { RentSection } from './RentSection';
import { useMallAction } from './useMallAction';
import { useMallView } from './useMallView';
import { useOpenSheet } from './useOpenSheet';

export function BoothPage({ desk, booth }: { desk: Desk; booth: MallBooth }) {
  const view = useMallView(desk.api.boothAccount(booth.id));
  const act = useMallAction(desk.reload);
  const sheet = useOpenSheet(desk.reload);

  const bringBack = () =>
    act(desk.api.changeBooth(booth.id, { archived: false }), 'The booth is open again.');
  const archive = () =>
    act(desk.api.changeBooth(booth.id, { archived: true }), 'Booth archived.', {
      title: `Archive ${booth.name}?`,
      message: 'It takes no more items or sales, and its records stay. Add a new booth for the next vendor.',
      confirmLabel: 'Archive',
    });

  return (
    <>
      <Card>
        <Row
          icon="storefront-outline"
          tone="accent"
          title={booth.archived ? `${booth.name} (archived)` : booth.name}
          hint={vendorOf(desk, booth)}
        />
        <Columns minWidth={110}>
          <Button label="Rename" variant="outline" size="small" onPress={() => sheet.open(true)} />
          <Button
            label={booth.archived ? 'Bring back' : 'Archive booth'}
            variant="outline"
            size="small"
            onPress={booth.archived ? bringBack : archive}
          />
        </Columns>
      </Card>
      <Fetched view={view}>
        {(account) => {
          const books = { desk, boothId: booth.id, account, reload: view.reload };
          return (
            <>
              <RentSection {...books} />
              <PayoutsSection {...books} />
              {desk.mall.workCreditsEnabled && <CreditsSection {...books} />}
            </>
          );
        }}
      </Fetched>
      {sheet.which && <BoothSheet desk={desk} booth={booth} onClose={sheet.close} />}
    </>
  );
}

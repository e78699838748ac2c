import { formatDay, formatMonth } from '@booth/core/localTime';
import type { Payout } from '@booth/core/mall/records';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useMoneyFormat } from '@/hooks/useCurrency';
import type { BoothBooks } from './boothBooks';
import { PayoutSheet } from './PayoutSheet';
import { useMallAction } from './useMallAction';
import { useOpenSheet } from './useOpenSheet';

export function PayoutsSection(books: BoothBooks) {
  const { desk, account, reload } = books;
  const money = useMoneyFormat();
  const act = useMallAction(reload);
  const sheet = useOpenSheet(reload);
  const nameOf = ({ amountCents, periodMonth }: Payout) =>
    `${money(amountCents)} for ${formatMonth(periodMonth)}`;

  const deletePayout = (payout: Payout) =>
    act(desk.api.deletePayout(payout.id), 'Payout deleted.', {
      title: `Delete the payout of ${nameOf(payout)}?`,
      message: 'It leaves the vendor’s records too.',
      confirmLabel: 'Delete payout',
    });

  return (
    <SectionCard
      title="Payouts"
      tone="green"
      action={<Button label="Post payout" variant="plain" size="small" onPress={() => sheet.open(true)} />}
    >
      {account.payouts.length === 0 && <Text color="muted">No payouts yet.</Text>}
      {account.payouts.map((payout) => (
        <Row
          key={payout.id}
          title={nameOf(payout)}
          hint={[`Paid ${formatDay(payout.paidAt)}`, payout.note].filter(Boolean).join(' · ')}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`Delete the payout of ${nameOf(payout)}`}
              onPress={() => deletePayout(payout)}
            />
          }
        />
      ))}
      {sheet.which && <PayoutSheet {...books} onClose={sheet.close} />}
    </SectionCard>
  );
}

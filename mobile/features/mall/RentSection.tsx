import { formatDay, formatMonth } from '@booth/core/localTime';
import type { Rent } from '@booth/core/mall/records';
import { useState } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { rentLooks } from '@/features/mall-money/rentLooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { ApplyCreditsSheet } from './ApplyCreditsSheet';
import type { BoothBooks } from './boothBooks';
import { RentSheet } from './RentSheet';
import { useMallAction } from './useMallAction';
import { useOpenSheet } from './useOpenSheet';

export function RentSection(books: BoothBooks) {
  const { desk, account, reload } = books;
  const money = useMoneyFormat();
  const act = useMallAction(reload);
  const [tapped, setTapped] = useState<Rent>();
  const rentSheet = useOpenSheet<{ rent?: Rent }>(reload);
  const creditsSheet = useOpenSheet<Rent>(reload);

  function describe({ amountCents, creditsAppliedCents, dueDate }: Rent) {
    const credits = creditsAppliedCents > 0 ? ` less ${money(creditsAppliedCents)} in credits` : '';
    return `${money(amountCents)}${credits}, due ${formatDay(dueDate)}`;
  }

  const deleteRent = ({ id, periodMonth }: Rent) =>
    act(desk.api.deleteRent(id), 'Rent deleted.', {
      title: `Delete the rent for ${formatMonth(periodMonth)}?`,
      message: 'It leaves the vendor’s records too, and any credits applied to it can be used again.',
      confirmLabel: 'Delete rent',
    });

  function actionsFor(rent: Rent) {
    const paid = rent.status !== 'paid';
    const mark = () => act(desk.api.changeRent(rent.id, { paid }), `Marked ${paid ? 'paid' : 'unpaid'}.`);
    const hasCredits = desk.mall.workCreditsEnabled || rent.creditsAppliedCents > 0;
    return [
      {
        title: paid ? 'Mark paid' : 'Mark unpaid',
        icon: 'checkmark-circle-outline',
        tone: 'green',
        onPress: mark,
      },
      hasCredits &&
        ({
          title: 'Apply credits',
          icon: 'ribbon-outline',
          tone: 'purple',
          onPress: () => creditsSheet.open(rent),
        } as const),
      { title: 'Change amount or due date', icon: 'pencil-outline', onPress: () => rentSheet.open({ rent }) },
      { title: 'Delete rent', icon: 'trash-outline', tone: 'red', onPress: () => deleteRent(rent) },
    ] as const;
  }

  return (
    <SectionCard
      title="Rent"
      tone="accent"
      action={<Button label="Set rent" variant="plain" size="small" onPress={() => rentSheet.open({})} />}
    >
      {account.rents.length === 0 && <Text color="muted">No rent has been set.</Text>}
      {account.rents.map((rent) => (
        <Row
          key={rent.id}
          title={formatMonth(rent.periodMonth)}
          hint={describe(rent)}
          trailing={<Pill {...rentLooks[rent.status]} />}
          onPress={() => setTapped(rent)}
        />
      ))}
      {tapped && (
        <ActionSheet
          title={`Rent for ${formatMonth(tapped.periodMonth)}`}
          actions={actionsFor(tapped)}
          onClose={() => setTapped(undefined)}
        />
      )}
      {rentSheet.which && <RentSheet {...books} {...rentSheet.which} onClose={rentSheet.close} />}
      {creditsSheet.which && (
        <ApplyCreditsSheet {...books} rent={creditsSheet.which} onClose={creditsSheet.close} />
      )}
    </SectionCard>
  );
}

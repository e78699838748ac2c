import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { BoothSheet } from './BoothSheet';
import { vendorOf, type Desk } from './desk';
import { PairingCodeSheet } from './PairingCodeSheet';
import { useOpenSheet } from './useOpenSheet';

export function BoothsPage({ desk }: { desk: Desk }) {
  const navigation = useNavigation();
  const sheet = useOpenSheet<'booth' | 'code'>(desk.reload);
  const openFirst = [...desk.booths].sort((a, b) => Number(a.archived) - Number(b.archived));
  const open = (boothId: string) =>
    navigation.dispatch(StackActions.push('MallConsole', { mallId: desk.mall.id, page: 'booth', boothId }));

  return (
    <>
      {desk.isManager && (
        <Columns>
          <Button label="Add booth" onPress={() => sheet.open('booth')} />
          <Button
            label="Pairing code"
            variant="outline"
            disabled={desk.booths.every(({ archived }) => archived)}
            onPress={() => sheet.open('code')}
          />
        </Columns>
      )}
      {openFirst.length === 0 ? (
        <EmptyState
          icon="storefront-outline"
          title="No booths yet"
          hint="A manager adds a booth, then gives its vendor a pairing code."
        />
      ) : (
        <Card>
          {openFirst.map((booth) => (
            <Row
              key={booth.id}
              icon={booth.archived ? 'archive-outline' : 'storefront-outline'}
              tone={booth.archived ? 'slate' : 'accent'}
              title={booth.name}
              hint={[booth.archived && 'Archived', booth.label, vendorOf(desk, booth)]
                .filter(Boolean)
                .join(' · ')}
              onPress={desk.isManager ? () => open(booth.id) : undefined}
            />
          ))}
        </Card>
      )}
      {sheet.which === 'booth' && <BoothSheet desk={desk} onClose={sheet.close} />}
      {sheet.which === 'code' && <PairingCodeSheet desk={desk} onClose={sheet.close} />}
    </>
  );
}

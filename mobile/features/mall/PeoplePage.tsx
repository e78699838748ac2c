import type { Member } from '@booth/core/mall/wire';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { emailOf, type Desk } from './desk';
import { StaffSheet } from './StaffSheet';
import { useMallAction } from './useMallAction';
import { useOpenSheet } from './useOpenSheet';

const roleNames = { vendor: 'Vendor', staff: 'Staff', manager: 'Manager' };

export function PeoplePage({ desk }: { desk: Desk }) {
  const sheet = useOpenSheet(desk.reload);
  const act = useMallAction(desk.reload);

  const boothsOf = (userId: string) => desk.booths.filter(({ vendorUserId }) => vendorUserId === userId);

  function describe({ userId, role, status }: Member) {
    const booths = boothsOf(userId).map(({ name }) => name);
    return [status === 'revoked' ? 'Revoked' : roleNames[role], ...booths].join(' · ');
  }

  const revoke = (userId: string) =>
    act(desk.api.revoke(userId), 'Access revoked.', {
      title: `Revoke ${emailOf(desk, userId)}?`,
      message:
        boothsOf(userId).length > 0
          ? 'They lose access to this mall, and keep their monthly summaries. The till still finds their items until you archive their booths.'
          : 'They lose access to this mall. The mall’s records stay.',
      confirmLabel: 'Revoke',
    });

  return (
    <>
      {desk.isManager && (
        <Button label="Add staff" icon="person-add-outline" onPress={() => sheet.open(true)} />
      )}
      <Card>
        {desk.members.map((member) => (
          <Row
            key={member.userId}
            title={emailOf(desk, member.userId)}
            hint={describe(member)}
            trailing={
              desk.isManager &&
              member.status === 'active' && (
                <Button
                  label="Revoke"
                  spokenLabel={`Revoke ${member.email}`}
                  variant="plainDanger"
                  size="small"
                  onPress={() => revoke(member.userId)}
                />
              )
            }
          />
        ))}
      </Card>
      {sheet.which && <StaffSheet desk={desk} onClose={sheet.close} />}
    </>
  );
}

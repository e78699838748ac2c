import { monthOf, monthRange } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import type { Workday } from '@booth/core/mall/records';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { emailOf, isRevoked, type Desk } from './desk';
import { Fetched } from './Fetched';
import { MallMonthField } from './MallMonthField';
import { useMallAction } from './useMallAction';
import { useMallView } from './useMallView';
import { WorkdaySheet } from './WorkdaySheet';

export function WorkdaysPage({ desk }: { desk: Desk }) {
  const [month, setMonth] = useState(monthOf(desk.today));
  const [editing, setEditing] = useState<{ workday?: Workday }>();
  const view = useMallView(desk.api.workdays(monthRange(month)));
  const act = useMallAction(view.reload);

  if (!desk.mall.scheduleEnabled) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Scheduling is off"
        hint="A manager can turn it on in Mall settings."
      />
    );
  }

  const cancel = ({ id, userId, date }: Workday) =>
    act(desk.api.cancelWorkday(id), 'Workday cancelled.', {
      title: `Cancel the workday on ${formatDay(date)}?`,
      message: `${emailOf(desk, userId)} ${isRevoked(desk, userId) ? 'no longer sees it' : 'will be told'}.`,
      confirmLabel: 'Cancel workday',
      cancelLabel: 'Keep it',
    });

  function showSaved({ date }: Workday) {
    setEditing(undefined);
    setMonth(monthOf(date));
    view.reload();
  }

  function rowOf(workday: Workday) {
    const email = emailOf(desk, workday.userId);
    const named = `the workday of ${email} on ${formatDay(workday.date)}`;
    const isUncovered = workday.date >= desk.today && isRevoked(desk, workday.userId);
    const tools = (
      <>
        <IconButton icon="pencil-outline" label={`Edit ${named}`} onPress={() => setEditing({ workday })} />
        <IconButton icon="trash-outline" label={`Cancel ${named}`} onPress={() => cancel(workday)} />
      </>
    );
    return (
      <Row
        key={workday.id}
        title={formatDay(workday.date) + (isUncovered ? ' · Not covered' : '')}
        hint={`${workday.shift} · ${email}${isUncovered ? ' was revoked' : ''}`}
        trailing={desk.isManager && tools}
      />
    );
  }

  return (
    <>
      {desk.isManager && <Button label="Add workday" icon="add" onPress={() => setEditing({})} />}
      <MallMonthField value={month} onChange={setMonth} />
      <Fetched view={view}>
        {({ workdays }) =>
          workdays.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title="No workdays this month"
              hint="Those that a manager adds appear here."
            />
          ) : (
            <Card>{workdays.map(rowOf)}</Card>
          )
        }
      </Fetched>
      {editing && (
        <WorkdaySheet
          {...editing}
          desk={desk}
          firstDay={month === monthOf(desk.today) ? desk.today : monthRange(month).from}
          onSaved={showSaved}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

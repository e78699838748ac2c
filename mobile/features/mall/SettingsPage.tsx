import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PercentField } from '@/components/PercentField';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import type { Desk } from './desk';
import { useMallAction } from './useMallAction';
import { useMallForm } from './useMallForm';

export function SettingsPage({ desk: { api, mall, reload } }: { desk: Desk }) {
  const act = useMallAction(reload);
  const form = useMallForm(
    { name: mall.name, defaultFeePct: String(mall.defaultFeePct) },
    ({ name, defaultFeePct }, read) =>
      api.changeSettings({ name, defaultFeePct: read.percent('defaultFeePct', defaultFeePct) }),
    () => {
      showToast({ message: 'Saved.' });
      reload();
    },
  );
  return (
    <>
      <SectionCard title="Features" tone="purple">
        <SwitchRow
          label="Scheduling"
          hint="Vendors see their workdays"
          value={mall.scheduleEnabled}
          onChange={(on) =>
            act(api.changeSettings({ scheduleEnabled: on }), `Scheduling is ${on ? 'on' : 'off'}.`)
          }
        />
        <SwitchRow
          label="Work credits"
          hint="Work can earn credit toward rent"
          value={mall.workCreditsEnabled}
          onChange={(on) =>
            act(api.changeSettings({ workCreditsEnabled: on }), `Work credits are ${on ? 'on' : 'off'}.`)
          }
        />
      </SectionCard>
      <SectionCard title="Name and fee">
        <TextField label="Mall name" {...form.text('name')} />
        <PercentField
          label="Fee on each sale"
          hint="Past sales keep their fee."
          {...form.text('defaultFeePct')}
        />
        {form.problem && <Notice tone="red" message={form.problem} />}
        <Button label="Save" busy={form.isBusy} onPress={form.submit} />
      </SectionCard>
    </>
  );
}

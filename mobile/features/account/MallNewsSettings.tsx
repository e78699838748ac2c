import { notificationTypes, type NotificationType, type Profile } from '@booth/core/records';
import { ChoiceChips } from '@/components/ChoiceChips';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSaveSettings } from './useSaveSettings';

const leads = [
  { value: 'eveningBefore', label: 'The evening before' },
  { value: 'sameDay', label: 'Same morning' },
] as const;

const leadTimes = { eveningBefore: 'Sent at 6 pm, mall time.', sameDay: 'Sent at 7 am, mall time.' };

const pushLabels: Record<NotificationType, string> = {
  sale: 'Sales',
  payout: 'Payouts',
  rent: 'Rent',
  schedule: 'Schedule changes',
};

export function MallNewsSettings({ profile }: { profile: Profile }) {
  const saveSettings = useSaveSettings(profile.id);
  return (
    <>
      <SectionCard title="Reminders" tone="blue">
        <SwitchRow
          label="Scheduled-day reminder"
          hint="An email before each day that you work at a mall"
          value={profile.reminderEnabled}
          onChange={(reminderEnabled) => saveSettings({ reminderEnabled })}
        />
        {profile.reminderEnabled && (
          <ChoiceChips
            label="Remind me"
            hint={leadTimes[profile.reminderLead]}
            options={leads}
            value={profile.reminderLead}
            onChange={(reminderLead) => saveSettings({ reminderLead })}
          />
        )}
      </SectionCard>
      <SectionCard title="Notification preferences" tone="purple">
        <Text variant="hint" color="muted">
          Choose which news from a mall alerts you. The bell always lists all of it.
        </Text>
        {notificationTypes.map((type) => (
          <SwitchRow
            key={type}
            label={pushLabels[type]}
            value={profile.pushTypes[type]}
            onChange={(on) => saveSettings({ pushTypes: { [type]: on } })}
          />
        ))}
      </SectionCard>
    </>
  );
}

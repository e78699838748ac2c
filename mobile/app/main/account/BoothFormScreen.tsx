import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { ArchiveBooth } from '@/features/booths/ArchiveBooth';
import { BoothNameFields } from '@/features/booths/BoothNameFields';
import { BoothRateFields } from '@/features/booths/BoothRateFields';
import { useBoothForm } from '@/features/booths/useBoothForm';
import { useRow } from '@/hooks/useBooks';
import { useSelectBooth } from '@/hooks/useBoothScope';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';

export default function BoothFormScreen({ navigation, route }: ScreenProps<'BoothForm'>) {
  const booth = useRow('booths', route.params?.boothId);
  const form = useBoothForm(booth);
  const allowLeaving = useLeaveGuard(form.isDirty, form.discard);
  const selectBooth = useSelectBooth();

  async function save() {
    if (!(await form.save())) return;
    if (!booth) void selectBooth(form.id);
    showToast({ message: booth ? 'Booth saved' : 'Booth added' });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={booth ? 'Edit booth' : 'Add a booth'}
      footer={<Button label="Save" busy={form.isSaving} onPress={save} />}
    >
      <SectionCard title="Booth" tone="accent">
        <BoothNameFields form={form} onSubmit={save} />
      </SectionCard>
      <SectionCard title="What the mall keeps" tone="purple">
        <Text variant="hint" color="muted">
          These fill in the fee when you record a sale. Past sales never change.
        </Text>
        <BoothRateFields form={form} />
      </SectionCard>
      {booth && <ArchiveBooth booth={booth} onDone={navigation.goBack} />}
    </Screen>
  );
}

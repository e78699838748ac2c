import { Screen } from '@/components/Screen';
import { AllMyData } from '@/features/export/AllMyData';
import { Spreadsheets } from '@/features/export/Spreadsheets';

export default function ExportScreen() {
  return (
    <Screen title="Export">
      <Spreadsheets />
      <AllMyData />
    </Screen>
  );
}

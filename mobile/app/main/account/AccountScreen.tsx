import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { AccountCard } from '@/features/account/AccountCard';
import { BoothsSection } from '@/features/account/BoothsSection';
import { CurrencyRow } from '@/features/account/CurrencyRow';
import { LeavingRows } from '@/features/account/LeavingRows';
import { MallNewsSettings } from '@/features/account/MallNewsSettings';
import { useWaitingSummary } from '@/features/waiting/useWaitingSummary';
import { useProfile } from '@/hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const profile = useProfile();
  const waiting = useWaitingSummary();
  return (
    <Screen title="Account">
      {profile && <AccountCard email={profile.email} />}
      <BoothsSection />
      <SectionCard title="Your books" tone="green">
        {profile && <CurrencyRow profile={profile} />}
        <Row
          title="Import"
          hint="Items or sales from a spreadsheet"
          icon="download-outline"
          tone="purple"
          onPress={() => navigation.navigate('Import')}
        />
        <Row
          title="Export"
          hint="A copy of everything, to keep"
          icon="share-outline"
          tone="blue"
          onPress={() => navigation.navigate('Export')}
        />
        <Row
          title="Waiting to sync"
          hint={waiting.words}
          icon={waiting.icon}
          tone="amber"
          onPress={() => navigation.navigate('Waiting')}
        />
        <Row title="Accounting sync (coming soon)" icon="calculator-outline" tone="slate" disabled />
      </SectionCard>
      {profile && <MallNewsSettings profile={profile} />}
      <LeavingRows />
    </Screen>
  );
}

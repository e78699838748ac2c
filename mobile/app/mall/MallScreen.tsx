import { worksAtMall } from '@booth/core/mall/roles';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Heading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useRows } from '@/hooks/useBooks';
import { useKept } from '@/hooks/useKept';
import { useAppSelector } from '@/hooks/useStore';
import type { ConsolePage } from './routes';

export default function MallScreen() {
  const navigation = useNavigation();
  const jobs = useRows('memberships').filter(worksAtMall);
  const isOffline = useAppSelector(({ sync }) => sync.link === 'offline');
  const [chosenId, choose] = useKept<string>('consoleMall');
  const job = jobs.find(({ mallId }) => mallId === chosenId) ?? jobs[0];
  if (!job) return null;

  const isManager = job.role === 'manager';
  const malls = jobs.map(({ mall }) => ({ value: mall.id, label: mall.name }));
  const opening = (page: ConsolePage) => () =>
    navigation.navigate('MallConsole', { mallId: job.mallId, page });

  return (
    <Page>
      {isOffline && (
        <Notice tone="amber" icon="cloud-offline-outline" message="The mall console needs a connection." />
      )}
      {malls.length > 1 && <ChoiceChips label="Mall" options={malls} value={job.mallId} onChange={choose} />}
      <Card>
        <Heading variant="title">{job.mall.name}</Heading>
        <Text color="muted">{isManager ? 'You manage this mall.' : 'You are on this mall’s staff.'}</Text>
        <Button label="Record sale" icon="barcode-outline" onPress={opening('till')} />
      </Card>
      <Card>
        <Row
          title="Mall sales"
          hint="What has been recorded"
          icon="receipt-outline"
          tone="green"
          onPress={opening('sales')}
        />
        <Row
          title="Booths"
          hint={isManager ? 'Pairing codes, rent and payouts' : 'Who is in each'}
          icon="storefront-outline"
          tone="accent"
          onPress={opening('booths')}
        />
        <Row
          title="Vendors and staff"
          hint="Who has access"
          icon="people-outline"
          tone="blue"
          onPress={opening('people')}
        />
        <Row
          title="Workdays"
          hint="Who works when"
          icon="calendar-outline"
          tone="purple"
          onPress={opening('workdays')}
        />
        {isManager && (
          <Row
            title="Mall settings"
            hint="Fee, scheduling and work credits"
            icon="settings-outline"
            tone="slate"
            onPress={opening('settings')}
          />
        )}
      </Card>
    </Page>
  );
}

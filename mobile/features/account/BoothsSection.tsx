import { useNavigation } from '@react-navigation/native';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { useBoothLook } from '@/features/booths/useBoothLook';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';

export function BoothsSection() {
  const navigation = useNavigation();
  const { open } = useBoothScope();
  const archived = useRows('booths').filter((booth) => booth.archived && !booth.mallId);
  const lookOf = useBoothLook();
  const edit = (boothId: string) => () => navigation.navigate('BoothForm', { boothId });
  return (
    <SectionCard title="Booths" tone="accent">
      {open.map((booth) => (
        <Row key={booth.id} {...lookOf(booth)} onPress={booth.mallId ? undefined : edit(booth.id)} />
      ))}
      {archived.map(({ id, name }) => (
        <Row key={id} title={name} hint="Archived" icon="archive-outline" tone="slate" onPress={edit(id)} />
      ))}
      {open.length + archived.length > 0 && <Divider />}
      <Row title="Add a booth" icon="add" onPress={() => navigation.navigate('BoothForm')} />
      <Row
        title="Connect to another mall"
        icon="link-outline"
        onPress={() => navigation.navigate('Pairing')}
      />
    </SectionCard>
  );
}

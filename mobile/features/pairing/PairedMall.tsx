import type { PairingReply } from '@booth/core/mall/wire';
import { StyleSheet } from 'react-native';
import { Heading } from '@/components/Heading';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { SectionCard } from '@/components/SectionCard';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/layout';

export function PairedMall({ mall, booths }: PairingReply) {
  return (
    <>
      <Stack role="status" gap="sm" style={styles.welcome}>
        <IconDisc icon="checkmark" tone="green" size={72} />
        <Heading variant="title" align="center">
          {mall.name}
        </Heading>
        <Text color="muted" align="center">
          You add the finds. The mall records their sales, and posts your payouts and rent.
        </Text>
      </Stack>
      <SectionCard title={booths.length === 1 ? 'Your booth' : 'Your booths'} tone="blue">
        {booths.map(({ id, name, label }) => (
          <Row key={id} icon="business-outline" tone="blue" title={name} hint={label ?? undefined} />
        ))}
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: 'center', padding: space.gutter } });

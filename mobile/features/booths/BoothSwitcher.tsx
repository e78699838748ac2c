import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { barTextScale, space, touchTarget } from '@/constants/layout';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope, useSelectBooth } from '@/hooks/useBoothScope';
import { useBoothLook } from './useBoothLook';

const boothCounts = ['None of your own', '1 booth'];

export function BoothSwitcher() {
  const { open, selected } = useBoothScope();
  const selectBooth = useSelectBooth();
  const lookOf = useBoothLook();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);

  const archivedCount = useRows('booths').filter(({ archived }) => archived).length;
  const allBooths = {
    title: 'All booths',
    hint:
      archivedCount > 0
        ? `${open.length} open, ${archivedCount} archived`
        : (boothCounts[open.length] ?? `${open.length} booths together`),
  };
  const { title, hint } = selected ? lookOf(selected) : allBooths;

  function choose(boothId: string | null) {
    setChoosing(false);
    void selectBooth(boothId);
  }

  function addBooth() {
    setChoosing(false);
    navigation.navigate('BoothForm');
  }

  return (
    <View style={styles.room}>
      <Touchable aria-label={`Booth: ${title}`} onPress={() => setChoosing(true)} style={styles.switcher}>
        <View style={styles.name}>
          <Text
            variant="heading"
            color="onNavy"
            numberOfLines={1}
            maxFontSizeMultiplier={barTextScale}
            style={styles.shrinks}
          >
            {title}
          </Text>
          <Icon name="chevron-down" size={18} color="onNavyAccent" />
        </View>
        <Text variant="hint" color="onNavyMuted" numberOfLines={1} maxFontSizeMultiplier={barTextScale}>
          {hint}
        </Text>
      </Touchable>
      {choosing && (
        <Sheet
          title="Switch booth"
          onClose={() => setChoosing(false)}
          footer={<Button label="Add a booth" icon="add" variant="outline" onPress={addBooth} />}
        >
          <Stack role="radiogroup" aria-label="Booth">
            <OptionRow
              {...allBooths}
              icon="albums-outline"
              selected={!selected}
              onPress={() => choose(null)}
            />
            {open.map((booth) => (
              <OptionRow
                key={booth.id}
                {...lookOf(booth)}
                selected={booth === selected}
                onPress={() => choose(booth.id)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'flex-start' },
  switcher: { maxWidth: '100%', minHeight: touchTarget, justifyContent: 'center', paddingLeft: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
});

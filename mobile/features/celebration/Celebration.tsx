import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { Heading } from '@/components/Heading';
import { showToast, ToastSpot } from '@/components/Toast';
import { lightTheme } from '@/constants/colors';
import { maxWidth, space } from '@/constants/layout';
import { useReducedMotion } from '@/lib/device/motion';
import { shareView } from '@/lib/device/shareView';
import { Confetti } from './Confetti';
import { Milestones } from './Milestones';
import { SoldCard, type Celebrated } from './SoldCard';
import { Swing } from './Swing';
import { useCheer } from './useCheer';

export function Celebration({ sales }: { sales: Celebrated }) {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const cheer = useCheer();
  const reducedMotion = useReducedMotion();
  const cardRef = useRef<View>(null);
  const [burst, setBurst] = useState(0);
  // The card is drawn first, and the dozens of animated pieces a frame later.
  const hasConfetti = useDeferredValue(!reducedMotion, false);
  const [isSharing, setIsSharing] = useState(false);

  async function share() {
    if (!cardRef.current) return;
    setIsSharing(true);
    await shareView(cardRef.current, `sold-${sales[0].soldOn}`).catch(() =>
      showToast({ message: 'The card could not be shared. Try again.', tone: 'red' }),
    );
    setIsSharing(false);
  }

  const card = <SoldCard ref={cardRef} sales={sales} />;
  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Heading level={1} variant="figure" color="onNavy" align="center" style={styles.cheer}>
          {cheer}
        </Heading>
        <Milestones sales={sales} />
        <View style={styles.card}>
          {reducedMotion ? card : <Swing onTap={() => setBurst(burst + 1)}>{card}</Swing>}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        <ToastSpot />
        <Columns>
          <Button label="Share card" icon="share-outline" variant="onNavy" busy={isSharing} onPress={share} />
          <Button label="Done" variant="accent" onPress={navigation.goBack} />
        </Columns>
      </View>
      {hasConfetti && <Confetti key={burst} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: lightTheme.colors.header },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.lg,
  },
  cheer: { paddingHorizontal: space.gutter },
  // Beneath the words, which its navy mount would otherwise swing across.
  card: { zIndex: -1, width: '100%', maxWidth: 360 },
  actions: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidth.dialog,
    gap: space.sm,
    padding: space.gutter,
  },
});

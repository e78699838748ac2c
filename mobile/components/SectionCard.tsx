import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { radius, space, touchTarget } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Card } from './Card';
import { Heading } from './Heading';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  tone?: Tone;
  children: ReactNode;
}

function ToneBar({ tone = 'primary' }: { tone?: Tone }) {
  return <View style={[styles.bar, { backgroundColor: useTheme().tones[tone].ink }]} />;
}

export function SectionCard({ title, tone, action, children }: SectionProps & { action?: ReactNode }) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <ToneBar tone={tone} />
        <Heading style={styles.title}>{title}</Heading>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Card>
  );
}

interface FoldingSectionProps extends SectionProps {
  /** What is inside, shown while folded. */
  summary?: string;
  /** Unfolds the section whenever it turns true, such as when a field inside has an error. */
  reveal?: boolean;
}

export function FoldingSection({ title, tone, summary, reveal = false, children }: FoldingSectionProps) {
  const [fold, setFold] = useState({ open: reveal, reveal });
  if (fold.reveal !== reveal) setFold({ open: fold.open || reveal, reveal });
  return (
    <Card>
      <Touchable
        aria-expanded={fold.open}
        onPress={() => setFold({ open: !fold.open, reveal })}
        style={[styles.titleRow, styles.foldButton]}
      >
        <ToneBar tone={tone} />
        <View style={styles.title}>
          <Text variant="heading">{title}</Text>
          {!fold.open && summary ? (
            <Text variant="hint" color="muted">
              {summary}
            </Text>
          ) : null}
        </View>
        <Icon name={fold.open ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {fold.open && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { width: 4, height: 20, borderRadius: radius.round },
  title: { flex: 1 },
  action: { marginVertical: -10, marginRight: -space.sm },
  foldButton: { minHeight: touchTarget, marginVertical: -space.xs },
});

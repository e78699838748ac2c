import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxWidth, space } from '@/constants/layout';
import { Button } from './Button';
import { Heading } from './Heading';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  /** A second, quieter way forward. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps) {
  return (
    <View style={styles.empty}>
      <IconDisc icon={icon} size={88} />
      <Heading variant="title" align="center" style={styles.spaced}>
        {title}
      </Heading>
      {hint ? (
        <Text color="muted" align="center" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  hint: { maxWidth: maxWidth.dialog },
  action: { paddingHorizontal: space.lg },
  spaced: { marginTop: space.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Hint } from './Hint';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** An icon disc, a title and a hint. Goes inside a card or a sheet. */
export function Row({ title, hint, icon, tone, trailing, onPress, disabled }: RowProps) {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant="strong" color={tone === 'red' && onPress ? 'danger' : 'text'}>
          {title}
        </Text>
        <Hint text={hint} />
      </View>
      {trailing ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : (
        onPress && <Icon name="chevron-forward" color="muted" />
      )}
    </>
  );
  return onPress || disabled ? (
    <Touchable onPress={() => onPress?.()} disabled={disabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%' },
});

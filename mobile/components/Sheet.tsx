import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxWidth, radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { FormScroll } from '@/lib/device/FormScroll';
import { nativeAnimations, useReducedMotion } from '@/lib/device/motion';
import { Backdrop } from './Backdrop';
import { Heading } from './Heading';
import { IconButton } from './IconButton';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Leave out to show the sheet for as long as it is rendered. */
  visible?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible = true, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : 80));
  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: 140, useNativeDriver: nativeAnimations }).start();
  }, [translateY]);

  return (
    <Backdrop label={title} position="bottom" onClose={onClose}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <Heading variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Heading>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Backdrop>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: maxWidth.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.gutter, padding: space.xs },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm },
}));

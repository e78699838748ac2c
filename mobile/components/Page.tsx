import type { ReactNode, Ref } from 'react';
import { View, type ScrollView, type ScrollViewProps } from 'react-native';
import { maxWidth, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { FormScroll } from '@/lib/device/FormScroll';
import { ToastSpot } from './Toast';

export interface PageProps {
  /** `scroll` pads, spaces and scrolls its children. `fill` leaves all that to a list inside. */
  layout?: 'scroll' | 'fill';
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<ScrollView>;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `FloatingAction`. */
  floating?: ReactNode;
  children: ReactNode;
}

/** The body of a screen, centred on wide windows. A tab uses it directly, since the tabs share one header. */
export function Page(props: PageProps & { bottomInset?: number }) {
  const { layout = 'scroll', refreshControl, scrollRef, footer, floating, bottomInset = 0, children } = props;
  const styles = useStyles();
  const contentInset = footer ? 0 : bottomInset;
  return (
    <View role="main" style={styles.page}>
      <View style={styles.body}>
        {layout === 'fill' ? (
          <View style={[styles.centred, styles.fill, { marginBottom: contentInset }]}>{children}</View>
        ) : (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.centred,
              styles.content,
              { paddingBottom: contentInset + space.lg },
            ]}
          >
            {children}
          </FormScroll>
        )}
        <View style={[styles.centred, styles.dock, { bottom: contentInset + space.md }]}>
          <ToastSpot />
          {floating}
        </View>
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.centred, styles.actions]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  centred: { alignSelf: 'center', width: '100%', maxWidth: maxWidth.form },
  fill: { flex: 1, maxWidth: maxWidth.list },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter },
  dock: {
    position: 'absolute',
    maxWidth: maxWidth.list,
    paddingHorizontal: space.gutter,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  actions: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));

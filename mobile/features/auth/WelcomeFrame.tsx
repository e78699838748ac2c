import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '@/components/Heading';
import { Logo } from '@/components/Logo';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { maxWidth, space } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { FormScroll } from '@/lib/device/FormScroll';

interface WelcomeFrameProps {
  title: string;
  hint: string;
  children?: ReactNode;
}

/** The frame of every screen that comes before the tabs. */
export function WelcomeFrame({ title, hint, children }: WelcomeFrameProps) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.welcomeSky, colors.page]} locations={[0, 0.7]} style={styles.fill}>
      <StatusBar style="auto" />
      <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, { marginTop: top }]}>
        <FormScroll contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
          <Stack gap="sm" style={styles.greeting}>
            <Logo size={96} />
            <Heading level={1} variant="figure" align="center" style={styles.title}>
              {title}
            </Heading>
            <Text color="secondary" align="center" style={styles.hint}>
              {hint}
            </Text>
          </Stack>
          {children}
        </FormScroll>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxWidth.dialog + 48,
    gap: space.gutter,
    padding: 20,
    paddingTop: 48,
  },
  greeting: { alignItems: 'center', marginBottom: space.sm },
  title: { marginTop: space.sm },
  hint: { maxWidth: '100%' },
});

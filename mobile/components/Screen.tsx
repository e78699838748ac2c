import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { barTextScale, space } from '@/constants/layout';
import { HeaderBar } from './HeaderBar';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { Text } from './Text';

interface ScreenProps extends PageProps {
  title: string;
  subtitle?: string;
  /** Buttons for the header, in their `onNavy` variant. */
  actions?: ReactNode;
  /** Replaces going back one screen. */
  onBack?: () => void;
}

/** A screen above the tabs: header, safe areas and keyboard, around a `Page`. */
export function Screen({ title, subtitle, actions, onBack, ...page }: ScreenProps) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    // The keyboard covers the home bar, so the room left for that bar is taken back.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <HeaderBar>
        {(onBack || navigation.canGoBack()) && (
          <IconButton icon="arrow-back" label="Back" variant="onNavy" onPress={onBack ?? navigation.goBack} />
        )}
        <View style={styles.titles}>
          <Heading level={1} color="onNavy" numberOfLines={1} maxFontSizeMultiplier={barTextScale}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="hint" color="onNavyMuted" numberOfLines={1} maxFontSizeMultiplier={barTextScale}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </HeaderBar>
      <Page {...page} bottomInset={bottom} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, titles: { flex: 1, paddingLeft: space.xs } });

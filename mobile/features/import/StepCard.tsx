import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Heading } from '@/components/Heading';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { barTextScale, radius } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

export function StepCard({ step, title, children }: { step: number; title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card>
      <Inline gap="md">
        <View style={styles.disc}>
          <Text variant="strong" color="onPrimary" maxFontSizeMultiplier={barTextScale}>
            {step}
          </Text>
        </View>
        <Heading style={styles.title}>{title}</Heading>
      </Inline>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  title: { flex: 1 },
}));

import { labelsPerPage, type TagStock } from '@booth/core/tags/stocks';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, touchTarget } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';

interface StartingLabelPickerProps {
  stock: TagStock;
  firstLabel: number;
  tagCount: number;
  onChange: (firstLabel: number) => void;
}

/** The first sheet, showing which labels are already peeled off, which will be printed and which stay blank. */
export function StartingLabelPicker({ stock, firstLabel, tagCount, onChange }: StartingLabelPickerProps) {
  const styles = useStyles();
  const labels = Array.from({ length: labelsPerPage(stock) }, (_, index) => index + 1);
  return (
    <View role="radiogroup" aria-label="Starting label" style={styles.sheet}>
      {labels.map((label) => {
        const isFirst = label === firstLabel;
        const isUsed = label < firstLabel;
        const isPrinted = !isUsed && label < firstLabel + tagCount;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={`Label ${label}`}
            aria-checked={isFirst}
            onPress={() => onChange(label)}
            style={[styles.place, { width: `${Math.floor(1000 / stock.columns) / 10}%` }]}
          >
            <View
              style={[
                styles.label,
                isUsed && styles.used,
                isPrinted && styles.printed,
                isFirst && styles.first,
              ]}
            >
              <Text variant="label" color={isFirst ? 'onPrimary' : isPrinted ? 'primary' : 'muted'}>
                {isFirst ? 'Start' : isUsed ? 'Used' : label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  place: { minHeight: touchTarget, padding: 3 },
  label: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  used: { borderStyle: 'dashed', borderColor: colors.fieldBorder, backgroundColor: colors.page },
  printed: { borderColor: colors.fieldBorder, backgroundColor: tones.primary.ground },
  first: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

import { radius, space } from '@/constants/layout';
import { fonts } from '@/constants/typography';
import { themedStyles } from '@/hooks/useTheme';

export const usePillStyles = themedStyles(({ colors }) => ({
  field: {
    minHeight: 54,
    paddingHorizontal: space.gutter,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  button: { minHeight: 54, borderRadius: radius.round },
  digits: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
}));

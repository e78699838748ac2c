import type { DayRange } from '@booth/core/calendar';
import type { Booth } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';
import type { SalesFigure } from '@/features/sales/list/salesFigure';

/** Returns a function that lists the sales and returns that make up a total. */
export function useOpenSalesBehind(range: DayRange) {
  const navigation = useNavigation();
  return (title: string, booths: readonly Booth[], figure: SalesFigure = 'salesCents') =>
    navigation.navigate('SalesBehind', { title, figure, range, boothIds: booths.map(({ id }) => id) });
}

import type { DayRange } from '@booth/core/calendar';
import type { Booth } from '@booth/core/records';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that lists the sales and returns that make up a total. */
export function useOpenSalesBehind(range: DayRange) {
  const navigation = useNavigation();
  return (title: string, booths: readonly Booth[]) =>
    navigation.navigate('SalesBehind', { title, range, boothIds: booths.map(({ id }) => id) });
}

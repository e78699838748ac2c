import { AwaitedSale } from '@/features/celebration/AwaitedSale';
import { Celebration } from '@/features/celebration/Celebration';
import { useBooks } from '@/hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';

export default function CelebrationScreen({ route }: ScreenProps<'Celebration'>) {
  const books = useBooks();
  const { saleIds } = route.params;
  const [first, ...rest] = saleIds.flatMap((id) => books.row('sales', id) ?? []);
  // Another notification can replace the sales of a celebration that is already open.
  const key = saleIds[0];
  return first ? <Celebration key={key} sales={[first, ...rest]} /> : <AwaitedSale key={key} />;
}

import { SaleDetail } from '@/features/sales/detail/SaleDetail';
import { SaleGone } from '@/features/sales/SaleGone';
import { useRow } from '@/hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';

export default function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>) {
  const sale = useRow('sales', route.params.saleId);
  return sale ? <SaleDetail sale={sale} /> : <SaleGone />;
}

import { SaleForm } from '@/features/sales/form/SaleForm';
import { SaleGone } from '@/features/sales/SaleGone';
import { useRow } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import type { ScreenProps } from '../../navigation/routes';

export default function SaleFormScreen({ route }: ScreenProps<'SaleForm'>) {
  const { saleId, isLinking, itemId, boothId } = route.params ?? {};
  const sale = useRow('sales', saleId);
  const item = useRow('items', itemId);
  const { selected } = useBoothScope();
  if (saleId && !sale) return <SaleGone />;
  return (
    <SaleForm
      sale={sale}
      isLinking={isLinking}
      itemId={itemId}
      boothId={sale?.boothId ?? boothId ?? item?.boothId ?? selected?.id ?? ''}
    />
  );
}

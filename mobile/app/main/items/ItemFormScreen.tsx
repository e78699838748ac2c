import type { ScreenProps } from '@/app/navigation/routes';
import { ItemEditor } from '@/features/items/form/ItemEditor';
import { ItemGone } from '@/features/items/ItemGone';
import { useRow } from '@/hooks/useBooks';

export default function ItemFormScreen({ route }: ScreenProps<'ItemForm'>) {
  const { itemId, copyOf, boothId } = route.params ?? {};
  const item = useRow('items', itemId);
  const original = useRow('items', copyOf);
  return itemId && !item ? <ItemGone /> : <ItemEditor item={item} original={original} boothId={boothId} />;
}

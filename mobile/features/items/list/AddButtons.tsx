import { useNavigation } from '@react-navigation/native';
import { FloatingAction } from '@/components/FloatingAction';
import { useAddItem } from './useAddItem';

export function AddButtons() {
  const navigation = useNavigation();
  const addItem = useAddItem();
  return (
    <FloatingAction
      label="Add item"
      icon="add"
      onPress={addItem}
      secondary={{ label: 'Quick add', icon: 'flash', onPress: () => navigation.navigate('QuickAdd') }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FloatingAction } from '@/components/FloatingAction';
import { radius, shadow, space } from '@/constants/layout';
import { useAddItem } from './useAddItem';

export function AddButtons() {
  const navigation = useNavigation();
  const addItem = useAddItem();
  return (
    <>
      <Button
        label="Quick add"
        icon="flash"
        onPress={() => navigation.navigate('QuickAdd')}
        style={styles.quickAdd}
      />
      <FloatingAction label="Add item" icon="add" onPress={addItem} />
    </>
  );
}

const styles = StyleSheet.create({
  quickAdd: {
    position: 'absolute',
    left: space.gutter,
    bottom: space.gutter,
    minHeight: 54,
    borderRadius: radius.round,
    boxShadow: shadow.raised,
  },
});

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { FloatingAction } from '@/components/FloatingAction';
import { IconButton } from '@/components/IconButton';
import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { useAddItem } from './useAddItem';

export function AddButtons() {
  const styles = useStyles();
  const navigation = useNavigation();
  const addItem = useAddItem();
  return (
    <>
      <View style={styles.quickAdd}>
        <IconButton
          icon="flash"
          label="Quick add"
          variant="filled"
          onPress={() => navigation.navigate('QuickAdd')}
        />
      </View>
      <FloatingAction label="Add item" icon="add" onPress={addItem} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Over the column of photos, where it hides no words.
  quickAdd: {
    position: 'absolute',
    left: space.gutter,
    bottom: space.gutter,
    overflow: 'hidden',
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: shadow.raised,
  },
}));

import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useAppSelector } from '@/hooks/useStore';
import { useAddItem } from './useAddItem';

export const newFindDraft = 'item/new';

/** The way back to a form that was open when the app closed. */
export function UnfinishedFind() {
  const addItem = useAddItem();
  const hasDraft = useAppSelector(({ kept }) => kept[`draft/${newFindDraft}`] !== undefined);
  return (
    hasDraft && (
      <Card style={styles.card}>
        <Row
          title="Finish adding your find"
          hint="What you entered was kept"
          icon="create-outline"
          tone="amber"
          onPress={addItem}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({ card: { margin: space.xs, padding: space.md } });

import { useNavigation } from '@react-navigation/native';
import { useAskBooth } from '@/hooks/useAskBooth';
import { useBoothScope } from '@/hooks/useBoothScope';

/** Returns the function that opens the form for a new find. With a mall booth, the form itself asks where. */
export function useAddItem(): () => Promise<void> {
  const navigation = useNavigation();
  const askBooth = useAskBooth();
  const { open, hasMallBooth } = useBoothScope();
  return async () => {
    if (open.length === 0 || hasMallBooth) return navigation.navigate('ItemForm');
    const boothId = await askBooth('Add it to which booth?');
    if (boothId) navigation.navigate('ItemForm', { boothId });
  };
}

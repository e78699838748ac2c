import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAnswer } from '@/hooks/useAnswer';
import { AskBoothContext, type BoothQuestion } from '@/hooks/useAskBooth';
import { useBoothLook } from './useBoothLook';

/** Hosts the sheet behind `useAskBooth`. */
export function BoothAsker({ children }: { children: ReactNode }) {
  const { question, ask, answer } = useAnswer<BoothQuestion, string | null>();
  const navigation = useNavigation();
  const lookOf = useBoothLook();

  function addBooth() {
    answer(null);
    navigation.navigate('BoothForm');
  }

  return (
    <AskBoothContext value={ask}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(null)}>
          {question.booths.map((booth) => (
            <Row key={booth.id} {...lookOf(booth)} onPress={() => answer(booth.id)} />
          ))}
          {question.booths.length === 0 && (
            <EmptyState
              icon="storefront-outline"
              title="You need a booth first"
              hint="Add one of your own, or bring an archived one back in Account."
              action={{ label: 'Add a booth', onPress: addBooth }}
            />
          )}
        </Sheet>
      )}
    </AskBoothContext>
  );
}

import { createContext, useContext } from 'react';
import type { Booth } from '@booth/core/records';
import { selectBoothScope } from '@/lib/store/boothScope';
import { useAppStore } from './useStore';

export interface BoothQuestion {
  title: string;
  booths: readonly Booth[];
}

export const AskBoothContext = createContext<(question: BoothQuestion) => Promise<string | null>>(() =>
  Promise.reject(new Error('useAskBooth needs a BoothAsker above it.')),
);

/**
 * Returns a function that resolves to the booth to use, or to null if the vendor backs out.
 * It asks only when neither the switcher nor a lack of choice has settled the matter.
 */
export function useAskBooth() {
  const ask = useContext(AskBoothContext);
  const store = useAppStore();
  return async function askBooth(
    title: string,
    among: 'any' | 'independent' = 'any',
  ): Promise<string | null> {
    const { open, selected } = selectBoothScope(store.getState());
    const booths = open.filter(({ mallId }) => among === 'any' || mallId === null);
    const settled = booths.length === 1 ? booths[0] : booths.find((booth) => booth === selected);
    return settled ? settled.id : ask({ title, booths });
  };
}

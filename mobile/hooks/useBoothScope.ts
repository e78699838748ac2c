import { selectBoothScope, selectedBoothName, type BoothScope } from '@/lib/store/boothScope';
import { keepValue } from '@/lib/store/keptSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export const useBoothScope = (): BoothScope => useAppSelector(selectBoothScope);

/** Null selects "All booths". The choice holds across tabs and restarts. */
export function useSelectBooth(): (boothId: string | null) => Promise<void> {
  const dispatch = useAppDispatch();
  return (boothId) => dispatch(keepValue(selectedBoothName, boothId));
}

import { keepValue } from '@/lib/store/keptSlice';
import { useAppDispatch, useAppSelector } from './useStore';

/** Takes a value, undefined to forget it, or a function of the latest value. Resolves once it is stored. */
export type Keep<Value> = (
  next: Value | undefined | ((latest: Value | undefined) => Value | undefined),
) => Promise<void>;

/** Like `useState`, for a draft or a preference that must survive a restart. It must be plain JSON. */
export function useKept<Value>(name: string): [Value | undefined, Keep<Value>] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.kept[name] as Value | undefined);
  const keep: Keep<Value> = (next) =>
    dispatch((_dispatch, getState) => {
      const latest = getState().kept[name] as Value | undefined;
      return dispatch(keepValue(name, next instanceof Function ? next(latest) : next));
    });
  return [value, keep];
}

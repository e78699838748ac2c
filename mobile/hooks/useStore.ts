import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppState, AppStore } from '@/lib/store/store';

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
/** For reading the latest state inside a handler, without rendering on each change. */
export const useAppStore = useStore.withTypes<AppStore>();

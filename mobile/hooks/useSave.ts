import type { Command } from '@booth/core/schemas/commands';
import { save } from '@/lib/store/writes';
import type { SaveOptions, SaveResult } from '@/lib/sync/save';
import { useAppDispatch } from './useStore';

export type Save = (commands: Command | readonly Command[], options?: SaveOptions) => Promise<SaveResult>;

/** Works with no connection: it resolves once the commands are stored on the phone, or with the refusal to show. */
export function useSave(): Save {
  const dispatch = useAppDispatch();
  return (commands, options) => dispatch(save(commands, options));
}

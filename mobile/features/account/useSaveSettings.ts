import type { CommandOf } from '@booth/core/schemas/commands';
import { showToast } from '@/components/Toast';
import { useSave } from '@/hooks/useSave';

export function useSaveSettings(userId: string) {
  const save = useSave();
  return async (settings: Omit<CommandOf<'profile.update'>, 'type' | 'id'>) => {
    const result = await save({ type: 'profile.update', id: userId, ...settings });
    if (!result.ok) showToast({ message: result.refusal.message, tone: 'red' });
  };
}

import type { CommandOf } from '../schemas/commands';
import { patched, type Run } from './run';

export function updateProfile(run: Run, { pushTypes = {}, ...settings }: CommandOf<'profile.update'>): void {
  const profile = run.existing('profiles', settings.id);
  run.put('profiles', { ...patched(profile, settings), pushTypes: patched(profile.pushTypes, pushTypes) });
}

export function readNotification(run: Run, { id }: CommandOf<'notification.read'>): void {
  const notification = run.existing('notifications', id);
  run.put('notifications', { ...notification, readAt: notification.readAt ?? run.now });
}

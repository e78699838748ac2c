import { notificationTypes, type NotificationType } from '@booth/core/records';

export interface PushEvent {
  notificationId: string;
  type: NotificationType;
  refId: string;
}

export interface PushChannel {
  platform: 'ios' | 'android' | 'web';
  /** Asks for permission. Resolves to the device's own token, or to null when it has none. */
  register(): Promise<string | null>;
  /** Shows a system notification for something that came in the feed. False when they are not allowed. */
  raise(event: PushEvent, words: { title: string; message: string }): Promise<boolean>;
  /** A remote push arrived while the app was open. Returns the function that stops listening. */
  onReceive(handler: (event: PushEvent) => void): () => void;
  /** A notification was tapped. The tap that started the app is delivered at once, and only once. */
  onOpen(handler: (event: PushEvent) => void): () => void;
}

export function pushEventIn(data: Record<string, unknown> | null | undefined): PushEvent | null {
  const { notificationId, refId } = data ?? {};
  const type = notificationTypes.find((known) => known === data?.type);
  return type && typeof notificationId === 'string' && typeof refId === 'string'
    ? { notificationId, type, refId }
    : null;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The route that a press opens. It holds record ids only. */
  path: string;
}

export type NotificationPressListener = (path: string) => void;

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the device settings page on which permission can be granted. */
  openSettings(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Replaces a scheduled notification with the same `id`. Rejects if `fireAt` has passed. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Reports each press once, including one that preceded the call. Returns the unsubscribe function. */
  subscribeToPresses(listener: NotificationPressListener): () => void;
}

import { registerNotificationHandlers } from './notifications';

/** Call from the entry file: the system starts these handlers without mounting the app. */
export function registerBackgroundHandlers() {
  registerNotificationHandlers();
}

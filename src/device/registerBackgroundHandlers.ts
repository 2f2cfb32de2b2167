import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { registerNotificationHandlers } from './notifications';
import { handleAndroidWidgetTask } from './widgets/androidWidget';

/** Call from the entry file: the system starts these handlers without mounting the app. */
export function registerBackgroundHandlers() {
  registerNotificationHandlers();
  if (Platform.OS === 'android') registerWidgetTaskHandler(handleAndroidWidgetTask);
}

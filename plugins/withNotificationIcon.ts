import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

/**
 * Installs `image`, a 96 px white-on-transparent PNG, as the drawable `notification_icon`.
 * Android scales it down for lower densities.
 */
const withNotificationIcon: ConfigPlugin<{ image: string }> = (config, { image }) =>
  withAndroidSourceFile(config, {
    relativePath: 'main/res/drawable-xxxhdpi/notification_icon.png',
    contents: readFileSync(path.resolve(__dirname, '..', image)),
  });

export default withNotificationIcon;

import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

/** The library through which ML Kit and Play Billing upload usage metrics. */
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const SCHEDULING_PACKAGE = `${TRANSPORT_PACKAGE}.scheduling.jobscheduling`;

const INTERNET_REMOVAL =
  '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />';

interface Options {
  keepsInternetPermission: boolean;
}

/**
 * Writes the manifest that Gradle merges into release builds only, because development builds need
 * INTERNET to reach Metro. The meta-data entry is expo-camera's request for the barcode model.
 */
const withOfflineAndroidRelease: ConfigPlugin<Options> = (config, { keepsInternetPermission }) =>
  withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  ${keepsInternetPermission ? '' : INTERNET_REMOVAL}
  <application>
    <service android:name="${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery" tools:node="remove" />
    <service android:name="${SCHEDULING_PACKAGE}.JobInfoSchedulerService" tools:node="remove" />
    <receiver android:name="${SCHEDULING_PACKAGE}.AlarmManagerSchedulerBroadcastReceiver" tools:node="remove" />
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>
`,
  });

export default withOfflineAndroidRelease;

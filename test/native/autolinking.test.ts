import { execFileSync } from 'node:child_process';

import { REPOSITORY_ROOT } from './prebuild';

const ML_KIT = '@react-native-ml-kit/text-recognition';

function runAutolinking(command: string, platform: string) {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--platform', platform, '--json'],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function listLinkedPackages(platform: 'ios' | 'android'): string[] {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [
    ...modules.map((module: { packageName: string }) => module.packageName),
    ...Object.keys(dependencies),
  ];
}

const linkedPackages = { ios: listLinkedPackages('ios'), android: listLinkedPackages('android') };

test.each([
  ['ios', 'expo-text-extractor'],
  ['ios', 'expo-widgets'],
  ['ios', 'backup-exclusion'],
  ['ios', '@notifee/react-native'],
  ['android', ML_KIT],
  ['android', 'react-native-android-widget'],
  ['android', '@notifee/react-native'],
] as const)('%s links %s', (platform, packageName) => {
  expect(linkedPackages[platform]).toContain(packageName);
});

test.each([
  ['ios', ML_KIT],
  ['ios', 'expo-updates'],
  ['android', 'expo-text-extractor'],
  ['android', 'expo-widgets'],
  ['android', 'expo-updates'],
] as const)('%s does not link %s', (platform, packageName) => {
  expect(linkedPackages[platform]).not.toContain(packageName);
});

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface SourceFile {
  /** Relative to android/app/src. */
  relativePath: string;
  contents: string | Uint8Array;
}

export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (config, file) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src', file.relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, file.contents);
      return modConfig;
    },
  ]);

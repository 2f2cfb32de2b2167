import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '@/services/filePicker';

export function createFilePicker(): FilePicker {
  return {
    async pickDocument(mimeTypes) {
      const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      return asset ? { uri: asset.uri, name: asset.name } : null;
    },
    // The system photo picker runs outside the app, so it needs no library permission.
    async pickPhoto() {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
      const asset = result.assets?.[0];
      return asset ? { uri: asset.uri, name: asset.fileName ?? null } : null;
    },
  };
}

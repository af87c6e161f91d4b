import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { ExternalApps } from '../devices/ExternalApps';
import type { PhoneFileStore } from './storage/PhoneFileStore';

export function createExternalApps(files: PhoneFileStore): ExternalApps {
  return {
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    shareText: async (text) => {
      await Share.share({ message: text });
    },
    shareVideo: (filePath) =>
      shareAsync(files.getUri(filePath), { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
    async saveVideoToPhotoLibrary(filePath) {
      const isWriteOnly = true;
      const permission = await requestPermissionsAsync(isWriteOnly, []);
      if (!permission.granted) return 'permissionDenied';
      await Asset.create(files.getUri(filePath));
      return 'saved';
    },
  };
}

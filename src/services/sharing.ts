import { shareAsync } from 'expo-sharing';

const UTI_BY_MIME_TYPE = {
  'text/plain': 'public.plain-text',
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

export interface ShareOptions {
  mimeType: keyof typeof UTI_BY_MIME_TYPE;
  title: string;
}

export interface Sharing {
  /**
   * Resolves when the share sheet closes; neither platform tells whether the user cancelled.
   * On Android the receiving app may read the file later, so keep it until the next export or
   * the next start.
   */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}

export function createDeviceSharing(): Sharing {
  return {
    shareFile: (uri, { mimeType, title }) =>
      shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType], dialogTitle: title }),
  };
}

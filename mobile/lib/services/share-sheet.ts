import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedText {
  /** Includes any link, because Android shares nothing but the message. */
  message: string;
  title?: string;
}

export interface SharedFile {
  /** A local URI from `FileStore.getUri`. */
  uri: string;
  mimeType: string;
  title?: string;
}

/** Neither call reports whether the user shared anything. */
export interface ShareSheet {
  shareText(content: SharedText): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText({ message, title }) {
    await Share.share({ message, title }, { dialogTitle: title, subject: title });
  },
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};

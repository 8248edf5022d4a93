import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const shareText = (message) => Share.share({ message });

/** Hands a file to other apps: its `content` (text or bytes), or a `uri` on the phone. */
export const shareFile = async ({ name, type, content, uri }) => {
  const file = new File(Paths.cache, 'shared', name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content ?? (await new File(uri).bytes()));
  await shareAsync(file.uri, { mimeType: type });
};

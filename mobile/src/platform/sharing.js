import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  async shareLink({ message, url }) {
    // Android ignores `url`, so the link goes in the text.
    await Share.share({ message: `${message} ${url}` });
  },

  async sharePdf({ fileName, bytes }) {
    // The receiving app may read the file after the sheet has closed, so it stays until next time.
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();

    const file = new File(folder, fileName);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

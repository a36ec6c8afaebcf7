import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

async function removeFiles() {
  const folder = sharedFolder();
  if (folder.exists) folder.delete();
}

/** The system's share sheet. Closing it without sharing is not an error. */
export const sharing = {
  /** Deletes the copy that `sharePdf` left on the phone. */
  removeFiles,

  async shareLink({ message, url }) {
    // Android ignores `url`, so the link goes in the text.
    await Share.share({ message: `${message} ${url}` });
  },

  async sharePdf({ fileName, bytes }) {
    // The receiving app may read the file after the sheet has closed, so it stays until next time.
    await removeFiles();
    const folder = sharedFolder();
    folder.create();

    const file = new File(folder, fileName);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};

import { showNotice } from './notices.js';

export const sharing = {
  async shareLink({ message, url }) {
    showNotice({ title: message, body: url, onOpen: () => window.open(url) });
  },

  // A download is the user's own file.
  async removeFiles() {},

  async sharePdf({ fileName, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};

import { SECOND } from '@tyari/common/limits.js';

const builtAt = new Date(document.lastModified);

setInterval(async () => {
  const page = await fetch(location.href, { method: 'HEAD' }).catch(() => null);
  if (new Date(page?.headers.get('last-modified')) > builtAt) location.reload();
}, SECOND);

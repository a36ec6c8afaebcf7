import { readFile } from 'node:fs/promises';
import { SetupError } from '../../utils/setupError.js';

const MEGABYTE = 1e6;
const REPORT_EVERY_BYTES = 5 * MEGABYTE;

const FILE_ERRORS = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
};

export const isUrl = (source) => /^https?:\/\//i.test(source);

async function download(url, report) {
  report(`Downloading ${url}`);
  const response = await fetch(url).catch((error) => {
    const { code, message } = error.cause ?? error;
    throw new SetupError(`${url} can't be reached (${code ?? message}).`);
  });
  if (!response.ok)
    throw new SetupError(`${url} answered ${response.status} ${response.statusText}.`);

  const chunks = [];
  let [received, reported] = [0, 0];
  try {
    for await (const chunk of response.body ?? []) {
      chunks.push(chunk);
      received += chunk.length;
      if (received - reported < REPORT_EVERY_BYTES) continue;
      reported = received;
      report(`Downloaded ${Math.round(received / MEGABYTE)} MB`);
    }
  } catch (cause) {
    throw new SetupError(`The download of ${url} was cut off. Try again.`, { cause });
  }
  return Buffer.concat(chunks);
}

/** The bytes of a file or URL. */
export function loadExtract(source, report) {
  if (isUrl(source)) return download(source, report);
  report(`Reading ${source}`);
  return readFile(source).catch((error) => {
    throw new SetupError(`${source} can't be read: ${FILE_ERRORS[error.code] ?? error.message}.`);
  });
}

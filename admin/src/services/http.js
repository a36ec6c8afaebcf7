import { MINUTE, REQUEST_TIMEOUT_MS } from '@tyari/common/limits.js';
import errors from '@tyari/common/locales/en/errors.js';
import axios from 'axios';
import { noteServerTime } from './serverClock.js';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

/** Resolves to a reply's body, and rejects with an error that has its `code` and `details`. */
export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'X-Requested-With': 'tyari-admin', 'Accept-Language': 'en' },
});

function refusalOf({ response, code }) {
  if (response?.data?.error) return response.data.error;
  if (response) return { code: 'unavailable', message: errors.unavailable };
  if (code === 'ECONNABORTED') return { code: 'timeout', message: errors.timeout };
  return { code: 'offline', message: 'The server cannot be reached. Check your connection.' };
}

http.interceptors.response.use(
  (response) => {
    noteServerTime(response.headers);
    return response.data;
  },
  (failure) => {
    const { message, code, details = {} } = refusalOf(failure);
    throw Object.assign(new Error(message), { code, details });
  },
);

/** Posts a file's own bytes. On a slow line that takes longer than any other call. */
export const sendFile = (path, file) =>
  http.post(path, file, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });

import { describeRefusal } from '@tyari/common/i18n.js';
import { MINUTE, REQUEST_TIMEOUT_MS } from '@tyari/common/limits.js';
import axios from 'axios';
import { noteConnected, noteDisconnected } from './connection.js';
import { t } from './i18n.js';
import { language } from './language.js';
import { noteServerTime } from './serverClock.js';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE;

/**
 * Resolves to a reply's body, and rejects with an error that has its `code` and `details`. One that
 * `isUnanswered` leaves open whether the server did what was asked.
 */
export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { 'X-Requested-With': 'tyari-admin', 'Accept-Language': language },
});

function refusalOf({ response, code }) {
  if (response?.data?.error) return response.data.error;
  if (response) return { code: 'unavailable' };
  return { code: code === 'ECONNABORTED' ? 'timeout' : 'offline' };
}

http.interceptors.response.use(
  (response) => {
    noteServerTime(response.headers);
    noteConnected();
    return response.data;
  },
  (failure) => {
    if (axios.isCancel(failure)) throw failure;
    const isUnanswered = !failure.response?.data?.error;
    if (isUnanswered) noteDisconnected();
    else noteConnected();

    const { code, message, details = {} } = refusalOf(failure);
    throw Object.assign(new Error(describeRefusal({ code, details }, t, message)), {
      code,
      details,
      isUnanswered,
    });
  },
);

/** Whether a record was asked for by an id that is unknown, or is no id at all. */
export const isUnknownId = (error) => ['invalid_input', 'not_found'].includes(error?.code);

/** Posts a file's own bytes. On a slow line that takes longer than any other call. */
export const sendFile = (path, file) =>
  http.post(path, file, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });

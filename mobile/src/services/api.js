import { describeRefusal } from '@tyari/common/i18n.js';
import { REQUEST_TIMEOUT_MS } from '@tyari/common/limits.js';
import axios from 'axios';
import { serverTimeOf } from './connectivity.js';

/** A failed call. `status` and `body` are there only when our server refused it. */
export class ApiError extends Error {
  constructor(code, reply) {
    super(reply?.data?.error?.message ?? code);
    this.name = 'ApiError';
    this.code = code;
    this.status = reply?.status;
    this.body = reply?.data;
    this.details = reply?.data?.error?.details;
  }
}

const TEMPORARY_ERRORS = ['signed_out', 'too_many_requests'];

/** Whether the server has answered for good, so that trying again would change nothing. */
export const isRefusal = (error) => error.status < 500 && !TEMPORARY_ERRORS.includes(error.code);

/** Any error in the user's words. A code newer than this app comes with the server's wording. */
export const describeError = (error, t) =>
  describeRefusal(error, t, error.body?.error?.message ?? t('app.unexpectedError'));

/** Each call resolves with the reply's body. `options` are axios's, such as `params`. */
export function createApi({ serverUrl, session, clock, connectivity, i18n }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  function unanswered(code) {
    connectivity.check();
    return new ApiError(code);
  }

  async function reachServer(request) {
    const sentAt = Date.now();
    const reply = await http.request(request).catch((error) => {
      if (axios.isCancel(error)) throw error;
      // Android reports its timeout as a plain network error.
      const timedOut = error.code === 'ETIMEDOUT' || Date.now() - sentAt >= REQUEST_TIMEOUT_MS;
      throw unanswered(timedOut ? 'timeout' : 'offline');
    });
    if (!serverTimeOf(reply)) throw unanswered('offline');
    clock.sync(serverTimeOf(reply));
    connectivity.markOnline();
    return reply;
  }

  async function send({ token = session.token(), headers, ...request }) {
    const sessionToken = session.token();
    const reply = await reachServer({
      ...request,
      headers: {
        'Accept-Language': i18n.language,
        Authorization: token && `Bearer ${token}`,
        ...headers,
      },
    });
    // A reply that outlives its session must not reach whoever signs in next.
    if (sessionToken && sessionToken !== session.token()) throw new ApiError('signed_out');
    if (reply.status === 401 && token === session.token()) await session.end('expiry');
    if (reply.status >= 400) throw new ApiError(reply.data?.error?.code ?? 'server_error', reply);
    return reply.data;
  }

  const withoutBody = (method) => (url, options) => send({ method, url, ...options });
  const withBody = (method) => (url, data, options) => send({ method, url, data, ...options });

  return {
    get: withoutBody('get'),
    delete: withoutBody('delete'),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
  };
}

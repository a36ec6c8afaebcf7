import { ERROR_STATUS } from '@tyari/common/errorCodes.js';
import { describeRefusal } from '@tyari/common/i18n.js';
import { isDatabaseUnavailable } from '../config/database.js';
import { describeError } from '../utils/logger.js';
import { Refusal } from '../utils/refusal.js';
import { translatorOf } from '../utils/translate.js';

/** Express and its body parsers mark what they turn down with a 4xx `status`. */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 404) return new Refusal('not_found');
  if (error.status === 413) return new Refusal('too_large');
  if (error.status < 500) return new Refusal('invalid_input', { problem: 'unreadable' });
  return null;
}

export function notFound() {
  throw new Refusal('not_found');
}

export const replyWithError = (logger) => (error, req, res, next) => {
  if (res.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (!refusal) logger.error('request failed', { requestId: req.id, ...describeError(error) });

  const failure = isDatabaseUnavailable(error) ? 'unavailable' : 'server_error';
  const { code, details, beside } = refusal ?? new Refusal(failure);
  const t = translatorOf(req);
  if (details?.retryAfterSeconds) res.set('Retry-After', details.retryAfterSeconds);
  res.status(ERROR_STATUS[code]).json({
    error: { code, message: describeRefusal({ code, details }, t), details },
    ...beside,
  });
};

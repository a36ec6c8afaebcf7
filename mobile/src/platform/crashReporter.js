import { captureException, init } from '@sentry/react-native';

const PRIVATE_TEXT = new RegExp(
  [
    /\?\w+=\S*/, // a query string
    /\w*PushToken\[.*?\]/,
    /-?\d{1,3}\.\d{3,}/, // a coordinate
    /(?=[\w-]*[\d_-])[\w-]{22,}|\w{43,}/, // a token or an id
    /\+?\d(?:[ -]?\d){6,}/, // a phone number
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

const redact = (text) => text?.replace(PRIVATE_TEXT, '[removed]');

function withoutPersonalData({ user, request, extra, breadcrumbs, ...event }) {
  for (const exception of event.exception?.values ?? []) exception.value = redact(exception.value);
  return { ...event, message: redact(event.message) };
}

/**
 * Sentry, sending stack traces and the kind of phone only. With no `dsn` it never starts. Returns
 * `{ report(error) }`, for errors that the app has caught. That never throws.
 */
export function startCrashReporter(dsn) {
  if (!dsn) return { report() {} };

  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses with searches and positions in them. Native crashes skip
    // `beforeSend`, so this is the one switch that covers those too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });
  return { report: (error) => void captureException(error) };
}

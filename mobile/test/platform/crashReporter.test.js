import { captureException, init } from '@sentry/react-native';
import { startCrashReporter } from '../../src/platform/crashReporter.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function optionsGiven() {
  startCrashReporter('https://key@sentry.example/1');
  return init.mock.lastCall[0];
}

test('with no address, Sentry is never started or called', () => {
  startCrashReporter(undefined).report(new Error('Crash'));
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('a report has no breadcrumbs, request, user or extra values', () => {
  const { beforeSend, maxBreadcrumbs } = optionsGiven();
  const event = { release: '1', breadcrumbs: [{}], request: {}, user: {}, extra: {} };
  expect(beforeSend(event)).toEqual({ release: '1' });
  expect(maxBreadcrumbs).toBe(0);
});

test.each([
  ['No code for +597 741-2345', 'No code for [removed]'],
  ['Bearer q3Zk-0x_Hc8WvYtN1sLbD4uJfR7mEaGpO2iXyKdT5wA failed', 'Bearer [removed] failed'],
  ['ExponentPushToken[abc] is dead', '[removed] is dead'],
  ['Bad point 5.82811,-55.14656', 'Bad point [removed],[removed]'],
  ['GET /places?q=Keizerstraat+12 failed', 'GET /places[removed] failed'],
  ['startLocationUpdatesAsync gave 500', 'startLocationUpdatesAsync gave 500'],
])('"%s" is sent as "%s"', (value, sent) => {
  const report = optionsGiven().beforeSend({ message: value, exception: { values: [{ value }] } });
  expect(report).toEqual({ message: sent, exception: { values: [{ value: sent }] } });
});

import { REQUEST_TIMEOUT_MS } from '@tyari/common/limits.js';
import { nextTripStatus } from '@tyari/common/rideStates.js';

/** The public API as one user. Each call resolves `{ status, body, headers }`, refusals included. */
export function createApiClient(serverUrl, token) {
  async function call(method, path, body, headers) {
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: ArrayBuffer.isView(body) ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(bytes) : bytes,
      headers: response.headers,
    };
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(
    methods.map((method) => [method, (...request) => call(method.toUpperCase(), ...request)]),
  );
}

/** The body of a reply that has to be a success. */
export async function ok(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Taps a driver's main button where it belongs: the trip's next step, or else the payment. */
export function takeNextStep(driver, { id, status, fare, pickup, dropoff }) {
  const next = nextTripStatus(status);
  const { lat, lng } =
    { arrived: pickup, in_progress: pickup, awaiting_payment: dropoff }[next] ?? {};
  return next
    ? driver.post(`/rides/${id}/status`, { status: next, lat, lng })
    : driver.post(`/rides/${id}/payment`, { amount: fare });
}

import { parse } from 'cookie';
import { DEVICE_KNOWN_FOR_MS } from '../services/accounts/knownDevice.service.js';

const NAME = 'tyari_ops';
const DEVICE_NAME = 'tyari_device';

const options = (req) => ({ httpOnly: true, sameSite: 'strict', secure: req.secure });
const cookiesOf = (req) => parse(req.headers.cookie ?? '');

export const readOpsCookie = (req) => cookiesOf(req)[NAME];
export const setOpsCookie = (res, token) => res.cookie(NAME, token, options(res.req));
export const clearOpsCookie = (res) => res.clearCookie(NAME, options(res.req));

/** The key of a browser on which ops have signed in. It outlasts their sessions. */
export const readDeviceCookie = (req) => cookiesOf(req)[DEVICE_NAME];
export const setDeviceCookie = (res, key) =>
  res.cookie(DEVICE_NAME, key, { ...options(res.req), path: '/auth', maxAge: DEVICE_KNOWN_FOR_MS });

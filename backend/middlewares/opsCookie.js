import { parse } from 'cookie';

const NAME = 'tyari_ops';

const options = (req) => ({ httpOnly: true, sameSite: 'strict', secure: req.secure });

export const readOpsCookie = (req) => parse(req.headers.cookie ?? '')[NAME];
export const setOpsCookie = (res, token) => res.cookie(NAME, token, options(res.req));
export const clearOpsCookie = (res) => res.clearCookie(NAME, options(res.req));

import { MINUTE } from '@tyari/common/limits.js';

// Kannel's answer while it has no link to the carrier.
const QUEUED = '3:';

/**
 * An SmsSender has one method. `send({ to, text, lifeMs }, { signal })` takes an E.164 number and how
 * long the text is worth delivering. It resolves once the gateway has accepted the text, which does
 * not mean that it has arrived, and may give `{ isQueued: true }` if the gateway cannot pass it on
 * yet. It rejects if the gateway refuses or `signal` aborts. Its errors are logged, so they hold no
 * number, text or password.
 *
 * This one is for any gateway that speaks Kannel's sendsms HTTP interface.
 */
export const createKannelSmsSender = ({ url, username, password, from }) => ({
  async send({ to, text, lifeMs }, { signal }) {
    const request = new URL(url);
    const validity = Math.ceil(lifeMs / MINUTE);
    const fields = { username, password, from, to, text, validity, charset: 'UTF-8' };
    for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);

    // Only a code or a status is told: fetch may quote the URL, and a gateway the number or text.
    const response = await fetch(request, { signal, redirect: 'manual' }).catch((error) => {
      throw new Error(`The SMS gateway did not answer (${error.cause?.code ?? error.name})`);
    });
    const answer = await response.text();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    return { isQueued: answer.startsWith(QUEUED) };
  },
});

/**
 * An SmsSender has one method. `send({ to, text }, { signal })` takes an E.164 number, and resolves
 * once the gateway has accepted the text, which does not mean that it has arrived. It rejects if the
 * gateway refuses or `signal` aborts. Its errors are logged, so they hold no number, text or password.
 *
 * This one is for any gateway that speaks Kannel's sendsms HTTP interface.
 */
export const createKannelSmsSender = ({ url, username, password, from }) => ({
  async send({ to, text }, { signal }) {
    const request = new URL(url);
    const fields = { username, password, from, to, text, charset: 'UTF-8' };
    for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);

    // Only a code or a status is told: fetch may quote the URL, and a gateway the number or text.
    const response = await fetch(request, { signal, redirect: 'manual' }).catch((error) => {
      throw new Error(`The SMS gateway did not answer (${error.cause?.code ?? error.name})`);
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  },
});

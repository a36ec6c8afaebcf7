/** An SmsSender for any gateway that speaks Kannel's sendsms HTTP interface. */
export const createKannelSmsSender = ({ url, username, password, from }) => ({
  async send({ to, text }, { signal }) {
    const request = new URL(url);
    const fields = { username, password, from, to, text, charset: 'UTF-8' };
    for (const [name, value] of Object.entries(fields)) request.searchParams.set(name, value);

    const response = await fetch(request, { signal, redirect: 'error' });
    await response.body?.cancel();
    // Only the status is told: a gateway's own words may repeat the number or the code.
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
  },
});

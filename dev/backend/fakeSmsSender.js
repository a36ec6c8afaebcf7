/** An SmsSender that sends nothing, and keeps each number's texts. */
export function createFakeSmsSender() {
  const sent = [];
  const textsTo = (phone) => sent.filter(({ to }) => to === phone).map(({ text }) => text);
  return {
    async send(sms) {
      sent.push(sms);
    },
    textsTo,
    lastText: (phone) => textsTo(phone).at(-1),
    lastCode: (phone) =>
      textsTo(phone)
        .flatMap((text) => text.match(/^\d{6}/) ?? [])
        .at(-1),
  };
}

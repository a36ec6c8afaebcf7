/** A PushSender that keeps what it was given in `sent`. */
export function createRecordingPushSender() {
  const sent = [];
  return {
    sent,
    eventsTo: (token) => sent.filter((push) => push.token === token).map(({ data }) => data.event),
    async send(messages) {
      sent.push(...messages);
      return { tickets: [], deadTokens: [] };
    },
    findDeadTokens: async () => [],
  };
}

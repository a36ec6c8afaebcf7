import { serverUrl } from './settings.js';

const feed = new EventSource(`${serverUrl}/dev/messages`);

/** Calls `listener` for each `sms` or `push` that the dev backend would have sent to a phone. */
export function onDevMessage(kind, listener) {
  feed.addEventListener('message', (event) => {
    const message = JSON.parse(event.data);
    if (message.kind === kind) listener(message);
  });
}

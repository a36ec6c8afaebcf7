import { SECOND } from '@tyari/common/limits.js';
import './page.css';

const SHOWN_FOR_MS = 6 * SECOND;

const strip = document.createElement('aside');
strip.id = 'notice';
strip.ariaLabel = 'Phone notice';
strip.ariaLive = 'polite';
document.body.prepend(strip);

let timer;

const element = (tag, textContent) => Object.assign(document.createElement(tag), { textContent });

/** Shows what a phone would show outside the app, for a few seconds or until `until()` holds. */
export function showNotice({ title, body, until, onOpen }) {
  const endsAt = performance.now() + SHOWN_FOR_MS;
  const isOver = until ?? (() => performance.now() > endsAt);
  const notice = element('p');
  if (onOpen) notice.append(Object.assign(element('button', 'Open'), { onclick: onOpen }));
  notice.append(element('strong', title), ' ', element('span', body));
  strip.replaceChildren(notice);

  clearInterval(timer);
  timer = setInterval(() => {
    if (!isOver()) return;
    clearInterval(timer);
    notice.remove();
  }, SECOND / 4);
}

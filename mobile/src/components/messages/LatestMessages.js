import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { Notice } from '../Notice.js';

/** The other person's last message, and under it any later one from the `reader`, a role. */
export function LatestMessages({ ride: { messages = [] }, reader }) {
  const { t } = useTranslation();
  const format = useFormat();
  const received = messages.findLast(({ from }) => from !== reader);
  const last = messages.at(-1);
  const receivedAt = received?.at;

  useEffect(() => {
    if (receivedAt) notificationAsync(NotificationFeedbackType.Warning);
  }, [receivedAt]);

  if (!last) return null;
  const quote = (speaker, { code, at }) =>
    t(`messages.said.${speaker}`, { message: t(`ride.message.${code}`), time: format.time(at) });
  return (
    <Notice
      tone={last === received ? 'warning' : 'primary'}
      icon="forum"
      title={received && quote(received.from, received)}
      message={last !== received && quote('you', last)}
    />
  );
}

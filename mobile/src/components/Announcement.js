import { useQuery } from '@tanstack/react-query';
import { announcementText } from '@tyari/common/announcements.js';
import { useTranslation } from 'react-i18next';
import { useClock } from '../hooks/useClock.js';
import { useServices } from '../hooks/useServices.js';
import { announcementQuery, CLOSED_ANNOUNCEMENT } from '../services/announcement.js';
import { Notice } from './Notice.js';

/** What ops have to say to all drivers or all riders. Where room is short, it is `closable`. */
export function Announcement({ closable }) {
  const { i18n } = useTranslation();
  const { api, queryClient } = useServices();
  const announcement = useQuery(announcementQuery(api)).data?.announcement;
  const closedId = useQuery(CLOSED_ANNOUNCEMENT).data;
  const running = useClock((now) => now < Date.parse(announcement?.expiresAt));
  if (!running || (closable && announcement.id === closedId)) return null;

  const close = () => queryClient.setQueryData(CLOSED_ANNOUNCEMENT.queryKey, announcement.id);
  return (
    <Notice
      tone="warning"
      icon="campaign"
      message={announcementText(announcement, i18n.language)}
      onClose={closable && close}
    />
  );
}

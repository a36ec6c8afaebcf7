import { announcementText } from '@tyari/common/announcements.js';
import { Megaphone } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { KEPT_FRESH, useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { language } from '../../services/language.js';
import { formatDateTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { ANNOUNCEMENT_FORM, endAnnouncementForm } from './announcementForms.js';

export function AnnounceButton() {
  const openForm = useFormModal();

  return (
    <Button icon={Megaphone} onClick={() => openForm(ANNOUNCEMENT_FORM)}>
      {t('announcements.form.title')}
    </Button>
  );
}

/** What drivers and riders are being shown. */
export function Announcements() {
  const openForm = useFormModal();
  const { data } = useServerData('/ops/announcements', {}, KEPT_FRESH);

  return data?.announcements.map((announcement) => (
    <Notice
      key={announcement.id}
      tone="primary"
      actions={
        <Button small onClick={() => openForm(endAnnouncementForm(announcement))}>
          {t('announcements.end.action')}
        </Button>
      }
    >
      {t(`announcements.running.${announcement.audience}`, {
        time: formatDateTime(announcement.expiresAt),
      })}{' '}
      <strong>{announcementText(announcement, language)}</strong>
    </Notice>
  ));
}

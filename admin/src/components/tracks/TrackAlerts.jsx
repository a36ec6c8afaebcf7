import { Check } from 'lucide-react';
import { KEPT_FRESH, useServerData } from '../../hooks/useServerData.js';
import { saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatDateTime, formatTime, orErased } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { TRACK_ALERT_KINDS } from './trackAlertKinds.js';

function TrackAlert({ alert }) {
  const { id, kind, since, checkedAt, checkedBy } = alert;
  const { tone, title } = TRACK_ALERT_KINDS[kind];
  const text = `${formatTime(since)} · ${title(alert)}`;
  const markChecked = () =>
    saveAtOnce(http.post(`/ops/track-alerts/${id}/check`), t('track.check.done'));

  if (checkedAt) {
    const checked = { name: orErased(checkedBy), moment: formatDateTime(checkedAt) };
    return <Notice tone="primary">{`${text}. ${t('track.check.by', checked)}`}</Notice>;
  }

  return (
    <Notice
      tone={tone}
      actions={
        <Button small icon={Check} onClick={markChecked}>
          {t('track.check.action')}
        </Button>
      }
    >
      {text}
    </Notice>
  );
}

export function TrackAlerts({ rideId }) {
  const { data } = useServerData(`/ops/rides/${rideId}/track-alerts`, {}, KEPT_FRESH);
  return data?.alerts.map((alert) => <TrackAlert key={alert.id} alert={alert} />);
}

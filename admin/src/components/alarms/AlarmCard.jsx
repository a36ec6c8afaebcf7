import { formatCoordinates } from '@tyari/common/coordinates.js';
import classNames from 'classnames';
import { Siren } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDateTime, formatTime, orErased } from '../../utils/format.js';
import { Age } from '../common/Age.jsx';
import { Button } from '../common/Button.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { TONES } from '../common/tones.js';
import { closeAlarmForm, takeAlarm } from './alarmActions.js';

export const alarmTitle = ({ kind, role }) => t(`alarms.title.${kind}_${role}`);

function stateOf({ kind, takenAt, takenByName, closedAt, closedByName }) {
  if (closedAt) {
    return t('alarms.closedBy', { name: orErased(closedByName), time: formatDateTime(closedAt) });
  }
  if (takenAt)
    return t('alarms.takenBy', { name: orErased(takenByName), time: formatTime(takenAt) });
  return t(`alarms.open.${kind}`);
}

function Fact({ name, second, children }) {
  return (
    <div className="min-w-0 wrap-anywhere">
      <dt className="text-xs text-text-muted">{name}</dt>
      <dd className="font-semibold">{children}</dd>
      <dd>{second}</dd>
    </div>
  );
}

function AlarmFacts({ alarm }) {
  const { position, rideId, riderName, riderPhone, driverId, driverName, driverPhone } = alarm;

  return (
    <dl className="flex flex-1 basis-96 flex-wrap gap-x-8 gap-y-2 text-sm">
      <Fact
        name={t(`alarms.position.${position?.source ?? 'phone'}`)}
        second={position && <span className="select-all">{formatCoordinates(position)}</span>}
      >
        {position ? position.label : t('alarms.position.unknown')}
      </Fact>
      {rideId && (
        <Fact name={t('common.rider')} second={riderPhone && <PhoneLink phone={riderPhone} />}>
          {orErased(riderName)}
        </Fact>
      )}
      {driverId && (
        <Fact name={t('common.driver')} second={driverPhone && <PhoneLink phone={driverPhone} />}>
          {[orErased(driverName), alarm.plate].filter(Boolean).join(' · ')}
        </Fact>
      )}
    </dl>
  );
}

/** An alarm or a safety concern, open or closed. Children are more buttons. */
export function AlarmCard({ alarm, children }) {
  const openForm = useFormModal();
  const { kind, role, takenAt, closedAt, note } = alarm;
  const isOpenAlarm = kind === 'alarm' && !closedAt;

  return (
    <section
      aria-label={alarmTitle(alarm)}
      className={classNames(
        'flex flex-wrap items-center gap-x-8 gap-y-3 rounded-xl border-l-4 bg-surface p-4 shadow-card',
        TONES[closedAt ? 'neutral' : 'danger'].stripe,
        isOpenAlarm && !takenAt && 'ring-2 ring-danger',
      )}
    >
      <div className="flex w-full flex-wrap items-baseline gap-x-3 text-sm">
        <h2 className={classNames('text-base font-bold', !closedAt && 'text-danger-text')}>
          <Siren size={20} className="mr-2 inline align-text-bottom" />
          {alarmTitle(alarm)}
        </h2>
        <p className="text-text-muted">
          <Age since={alarm.since} ago /> · {stateOf(alarm)}
        </p>
        {isOpenAlarm && <p className="lg:ml-auto">{t(`alarms.advice.${role}`)}</p>}
      </div>
      <AlarmFacts alarm={alarm} />
      {!closedAt && (
        <div className="flex flex-wrap gap-2">
          {children}
          {isOpenAlarm && !takenAt ? (
            <Button key="take" variant="danger" onClick={() => takeAlarm(alarm)}>
              {t('alarms.take')}
            </Button>
          ) : (
            <Button variant="primary" onClick={() => openForm(closeAlarmForm(alarm))}>
              {t('alarms.close.action')}
            </Button>
          )}
        </div>
      )}
      {note && (
        <p className="w-full border-t pt-3 text-sm wrap-anywhere whitespace-pre-line">{note}</p>
      )}
    </section>
  );
}

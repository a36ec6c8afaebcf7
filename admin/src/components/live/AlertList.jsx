import classNames from 'classnames';
import { CircleCheck } from 'lucide-react';
import { memo } from 'react';
import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { Age } from '../common/Age.jsx';
import { Blank } from '../common/Blank.jsx';
import { PhoneLink } from '../common/cells.jsx';
import { TONES } from '../common/tones.js';
import { BookAgainButton } from '../rides/BookAgainButton.jsx';
import { ALERT_KINDS, contactFor, keyOf, pageFor } from './alertKinds.js';

function Alert({ alert }) {
  const { icon: Icon, tone, title } = ALERT_KINDS[alert.kind];
  const page = pageFor(alert);
  const { name, phone } = contactFor(alert);

  return (
    <li className="relative flex items-start gap-3 px-4 py-3 hover:bg-background">
      <span className={classNames('rounded-full p-2', TONES[tone].tinted)}>
        <Icon size={18} />
      </span>
      <div className="min-w-0 flex-1 wrap-anywhere">
        {page ? (
          <Link to={page} className="font-semibold after:absolute after:inset-0">
            {title(alert)}
          </Link>
        ) : (
          <p className="font-semibold">{title(alert)}</p>
        )}
        <p className="flex flex-wrap gap-x-2 text-text-muted">
          {page ? name : t(`delivery.${alert.kind}.advice`)}
          {phone && (
            <span className="relative">
              <PhoneLink phone={phone} />
            </span>
          )}
        </p>
        {alert.status === 'no_driver' && (
          <BookAgainButton small rideId={alert.rideId} className="relative mt-2" />
        )}
      </div>
      <span className="pt-0.5 text-xs text-text-muted">
        {alert.since && <Age since={alert.since} />}
      </span>
    </li>
  );
}

export const AlertList = memo(function AlertList({ alerts }) {
  if (alerts.length === 0) {
    return (
      <Blank
        icon={CircleCheck}
        title={t('live.alerts.empty.title')}
        hint={t('live.alerts.empty.hint')}
      />
    );
  }

  return (
    <ul className="divide-y text-sm">
      {alerts.map((alert) => (
        <Alert key={keyOf(alert)} alert={alert} />
      ))}
    </ul>
  );
});

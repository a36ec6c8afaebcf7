import classNames from 'classnames';
import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { CAR_STATES } from '../../utils/carStates.js';
import { TONES } from '../common/tones.js';

const TILE =
  'rounded-xl bg-surface p-2 text-left shadow-card ring-primary transition hover:bg-primary-tint aria-pressed:ring-2 xl:px-4 xl:py-3';

function Count({ label, count, dotClass }) {
  return (
    <>
      <span className="flex items-center gap-1.5 text-xs font-medium text-text-muted xl:gap-2 xl:text-sm">
        <span className={classNames('size-3 shrink-0 rounded-full', dotClass)} />
        {label}
      </span>{' '}
      <span className="block text-2xl font-bold">{count}</span>
    </>
  );
}

/** The map's legend, with counts. Choosing a state shows only those cars. */
export function FleetCounts({ cars, waiting, shownState, onShowState }) {
  return (
    <div
      role="group"
      aria-label={t('live.counts')}
      className="grid grid-cols-3 gap-2 lg:grid-cols-6 xl:gap-4"
    >
      {Object.entries(CAR_STATES).map(([state, { label, tone }]) => (
        <button
          key={state}
          type="button"
          className={TILE}
          aria-pressed={state === shownState}
          onClick={() => onShowState(state === shownState ? '' : state)}
        >
          <Count
            label={label}
            count={cars.filter((car) => car.state === state).length}
            dotClass={TONES[tone].dot}
          />
        </button>
      ))}
      <Link to="/rides?status=open" className={TILE}>
        <Count
          label={t('live.waiting')}
          count={waiting.length}
          dotClass="border-[2.5px] border-text"
        />
      </Link>
    </div>
  );
}

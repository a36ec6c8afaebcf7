import { AT_PICKUP_WITHIN_METRES, TRACK_KEPT_DAYS } from '@tyari/common/limits.js';
import classNames from 'classnames';
import { Download, RefreshCw } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMetres, formatTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Notice } from '../common/Notice.jsx';
import { gapsOf } from './TrackOverlays.jsx';

const MOST_GAPS_NAMED = 3;

function Key({ line, children }) {
  return (
    <li className="flex items-center gap-2">
      <span className={classNames('w-6 shrink-0', line)} />
      {children}
    </li>
  );
}

function describeGaps(gaps) {
  if (gaps.length > MOST_GAPS_NAMED) return t('track.manyGaps', { gaps: gaps.length });
  const times = gaps.map(({ from, to }) => `${formatTime(from.at)}–${formatTime(to.at)}`);
  return t('track.gaps', { times: times.join(', ') });
}

function Legend({ track }) {
  const gaps = gapsOf(track);

  return (
    <ul aria-label={t('track.legend')} className="flex flex-wrap gap-x-5 gap-y-1">
      <Key line="border-t-5 border-primary">{t('track.quoted')}</Key>
      {track.length > 0 && (
        <Key line="border-t-3 border-text">
          {t('track.driven', { from: formatTime(track[0].at), to: formatTime(track.at(-1).at) })}
        </Key>
      )}
      {gaps.length > 0 && (
        <Key line="border-t-2 border-dotted border-text">{describeGaps(gaps)}</Key>
      )}
    </ul>
  );
}

function describeTap({ step, metresFromPin, accuracy }) {
  const margin = accuracy > AT_PICKUP_WITHIN_METRES ? ` ± ${formatMetres(accuracy)}` : '';
  return t(`track.tap.${step}`, { distance: `${formatMetres(metresFromPin)}${margin}` });
}

/** What the lines on a ride's map are, and how far from its pins the driver tapped. */
export function TrackDetails({ rideId, query, track, taps }) {
  const { data, error, isFetching, refetch } = query;
  const hasPoints = track.length + taps.length > 0;
  const pinTaps = taps.filter(({ metresFromPin }) => metresFromPin !== null);

  return (
    <div className="flex flex-col gap-3 border-b p-4 text-sm">
      <Legend track={track} />
      {pinTaps.length > 0 && <p>{pinTaps.map(describeTap).join(' ')}</p>}
      {error && <Notice>{t('track.failed', { reason: error.message })}</Notice>}
      <div className="flex flex-wrap items-center gap-2">
        <p className="flex-1 basis-56 text-text-muted">
          {data && t(hasPoints ? 'track.kept' : 'track.none', { days: TRACK_KEPT_DAYS })}
        </p>
        {(hasPoints || error) && (
          <Button
            small
            icon={RefreshCw}
            busy={isFetching}
            disabled={isFetching}
            onClick={() => refetch()}
          >
            {t('track.reload')}
          </Button>
        )}
        {hasPoints && (
          <Button small as="a" icon={Download} href={`/ops/rides/${rideId}/track.gpx`} download>
            {t('track.export')}
          </Button>
        )}
      </div>
    </div>
  );
}

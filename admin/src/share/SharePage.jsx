import { Link2Off } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { Blank } from '../components/common/Blank.jsx';
import { Spinner } from '../components/common/Spinner.jsx';
import { Logo } from '../components/layout/Logo.jsx';
import { OfflineBanner } from '../components/layout/OfflineBanner.jsx';
import { t } from './i18n.js';
import { TripCard } from './TripCard.jsx';
import { useSharedTrip } from './useSharedTrip.js';

const MAP_BOX = 'min-h-56 flex-1';
const NoMapYet = () => <div className={`${MAP_BOX} bg-surface-muted`} />;

// The map is most of this page's weight. On a weak signal the card shows without waiting for it.
const TripMap = lazy(() =>
  import('../components/map/TripMap.jsx').then(
    (loaded) => ({ default: loaded.TripMap }),
    () => ({ default: NoMapYet }),
  ),
);

export function SharePage() {
  const { trip, isCarStale, isUnreachable } = useSharedTrip();
  const name = trip?.riderFirstName;
  const title = name ? t('share.title', { name }) : t('share.untitled');

  return (
    <div className="flex min-h-dvh flex-col">
      <title>{`${title} · Tyari`}</title>
      <header className="flex items-center gap-3 bg-header px-4 py-2.5 text-on-header">
        <Logo className="size-9 ring-2 ring-on-header" />
        <div className="min-w-0">
          <h1 className="truncate text-lg leading-6 font-bold">{title}</h1>
          <p className="text-xs">Tyari</p>
        </div>
      </header>
      {isUnreachable && <OfflineBanner>{t('share.unreachable')}</OfflineBanner>}
      {trip ? (
        <main className="flex flex-1 flex-col md:flex-row-reverse">
          <Suspense fallback={<NoMapYet />}>
            <TripMap
              trip={trip}
              label={t('share.map')}

              className={MAP_BOX}
            />
          </Suspense>
          <TripCard trip={trip} isStale={isCarStale || isUnreachable} />
        </main>
      ) : (
        <main className="grid flex-1 place-items-center">
          {trip === null ? (
            <Blank icon={Link2Off} title={t('share.ended')} hint={t('share.endedHint')} />
          ) : (
            <Spinner label={t('share.loading')} />
          )}
        </main>
      )}
    </div>
  );
}

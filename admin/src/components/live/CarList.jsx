import { CarFront } from 'lucide-react';
import { useState } from 'react';
import { t } from '../../services/i18n.js';
import { matchesSearch } from '../../utils/search.js';
import { Blank } from '../common/Blank.jsx';
import { Control } from '../common/Control.jsx';
import { CarState } from '../drivers/CarState.jsx';
import { Battery } from './Battery.jsx';

const MOST_LISTED = 50;

const { compare } = new Intl.Collator('en');

export function CarList({ cars, onChoose }) {
  const [search, setSearch] = useState('');
  const matches = cars
    .filter((car) => matchesSearch(car.fullName + car.vehicle.plate, search))
    .sort((one, other) => compare(one.fullName, other.fullName));

  return (
    <>
      <Control
        label={t('live.cars.search')}
        type="search"
        placeholder={t('live.cars.searchHint')}
        className="p-4 pb-2"
        value={search}
        onChange={(event) => setSearch(event.target.value)}
      />
      {matches.length === 0 && (
        <Blank
          icon={CarFront}
          title={t('live.cars.empty.title')}
          hint={t('live.cars.empty.hint')}
        />
      )}
      <ul className="divide-y text-sm">
        {matches.slice(0, MOST_LISTED).map((car) => (
          <li key={car.driverId}>
            <button
              type="button"
              className="relative flex w-full items-center justify-between gap-3 px-4 py-3 text-left -outline-offset-2 hover:bg-background"
              onClick={() => onChoose(car.driverId)}
            >
              <span className="min-w-0">
                <span className="block truncate font-semibold">{car.fullName}</span>
                <span className="flex gap-3 text-text-muted">
                  {car.vehicle.plate} <Battery car={car} />
                </span>
                {car.waitAt && (
                  <span className="block truncate text-text-muted">
                    {t('live.car.waitAt')} {car.waitAt.label}
                  </span>
                )}
              </span>
              <CarState car={car} />
            </button>
          </li>
        ))}
      </ul>
      {matches.length > MOST_LISTED && (
        <p className="border-t p-4 text-sm text-text-muted">
          {t('live.cars.more', { others: matches.length - MOST_LISTED })}
        </p>
      )}
    </>
  );
}

import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { keepPreviousData } from '@tanstack/react-query';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { listResults, placeLine } from '@tyari/common/places.js';
import { useState } from 'react';
import { useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { BOX, Labelled } from '../common/Control.jsx';
import { Pill } from '../common/Pill.jsx';

const POPUP = 'absolute inset-x-0 top-12 z-10 rounded-lg border bg-surface text-sm shadow-raised';

function Doubt({ place: { isOutside, isGuess, needsPin } }) {
  if (isOutside) return <Pill tone="danger">{t('errors.outside_service_area')}</Pill>;
  if (isGuess) return <Pill tone="warning">{t('booking.place.guess')}</Pill>;
  return needsPin && <Pill tone="warning">{t('booking.place.rough')}</Pill>;
}

/** Offers the `usual` places until something is typed, and then what the search finds. */
export function PlaceField({
  name,
  label,
  placeholder = t('booking.place.hint'),
  error,
  place,
  usual = [],
  near,
  onFocus,
  onChange,
  onEnter,
}) {
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const search = useServerData(
    '/places',
    { q, lat: near?.lat, lng: near?.lng },
    { enabled: q !== '', placeholderData: keepPreviousData },
  );
  const isSearching = q !== '' && (search.isPending || search.isPlaceholderData);
  const untyped = place ? [] : usual;
  const places = q ? listResults(search.data ?? { places: [] }) : untyped;

  // The list shown may be for fewer letters, so a quick Enter must not take its first place.
  function onKeyDown(event) {
    if (event.key !== 'Enter') return;
    if (isSearching || (q && places.length === 0)) event.preventDefault();
    else onEnter?.();
  }

  return (
    <Labelled label={label} error={error} hint={place?.needsPin && t('booking.place.check')}>
      <Combobox immediate value={place} onChange={onChange} onClose={() => setTyped('')}>
        {({ open }) => (
          <div className="relative">
            <ComboboxInput
              name={name}
              autoComplete="off"
              maxLength={MAX_LENGTH.placeSearch}
              placeholder={placeholder}
              className={`${BOX} h-11 truncate`}
              displayValue={(chosen) => (chosen ? placeLine(chosen) : '')}
              onFocus={({ target }) => {
                target.select();
                onFocus?.();
              }}
              onChange={({ target }) => {
                setTyped(target.value);
                onChange(null);
              }}
              onKeyDown={onKeyDown}
            />
            {places.length > 0 && (
              <ComboboxOptions modal={false} className={`${POPUP} p-1`}>
                {places.map((each) => (
                  <ComboboxOption
                    key={`${each.lat} ${each.lng} ${each.label}`}
                    value={each}
                    disabled={isSearching}
                    className="flex min-h-11 cursor-pointer flex-wrap content-center items-baseline gap-x-2 rounded-md px-2 py-1 wrap-anywhere data-focus:bg-primary-tint"
                  >
                    <span className="font-medium">{each.label}</span>
                    <span className="text-text-muted">{each.detail}</span>
                    <Doubt place={each} />
                  </ComboboxOption>
                ))}
              </ComboboxOptions>
            )}
            {open && q && !isSearching && places.length === 0 && (
              <p role="status" className={`${POPUP} p-3`}>
                {search.error?.message ?? search.data?.message ?? t('booking.place.none')}
              </p>
            )}
          </div>
        )}
      </Combobox>
    </Labelled>
  );
}

import { MAX_LENGTH } from '@tyari/common/limits.js';
import { isOnStreetOf, isSameSpot } from '@tyari/common/places.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useBeforeUnload } from 'react-router-dom';
import { useBookingDraft } from '../../hooks/useBookingDraft.js';
import { save } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { formatDayAndTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Control } from '../common/Control.jsx';
import { Notice } from '../common/Notice.jsx';
import { BookingMap } from './BookingMap.jsx';
import { CallerFields } from './CallerFields.jsx';
import { FareBox } from './FareBox.jsx';
import { PlaceField } from './PlaceField.jsx';
import { WhenFields } from './WhenFields.jsx';

export const bookingForm = () => ({
  title: t('booking.action'),
  description: t('booking.description'),
  body: BookingForm,
  isWide: true,
  onSubmit: ({ firstName: name, pickupAt, ...booking }) =>
    pickupAt
      ? save(
          http.post('/reservations', booking),
          t('reservations.done', { name, time: formatDayAndTime(pickupAt) }),
        )
      : save(http.post('/ops/rides', booking), t('booking.done', { name })),
});

/** Gives a function that moves to the first empty field, as soon as the number has been looked up. */
function useMoveOn(form, { firstMissing, callerQuery }) {
  const [asked, setAsked] = useState(0);
  const done = useRef(0);
  const focusNext = useEffectEvent(() =>
    form.current.querySelector(`[name=${firstMissing ?? 'pickupNote'}]`).focus(),
  );

  useEffect(() => {
    if (callerQuery.isLoading || done.current === asked) return;
    done.current = asked;
    focusNext();
  }, [asked, callerQuery.isLoading]);

  return () => setAsked((count) => count + 1);
}

function refusalText({ code, isUnanswered, message }, name) {
  if (isUnanswered) return t('form.unanswered');
  // The fare box says so, with the nearest times.
  if (code === 'time_unavailable') return null;
  return code === 'ride_in_progress' ? t('booking.onRide', { name }) : message;
}

function BookingForm({ onSubmit, onCancel, onStateChange }) {
  const draft = useBookingDraft();
  const { values, set, isDirty, firstMissing, caller, quoteQuery } = draft;
  const form = useRef(null);
  const moveOn = useMoveOn(form, draft);
  const [mapEnd, setMapEnd] = useState('pickup');
  const [skipped, setSkipped] = useState(null);
  const missing = skipped === firstMissing ? skipped : null;
  const quote = quoteQuery.isFetching || quoteQuery.isError ? undefined : quoteQuery.data;
  const [{ isSubmitting, refusal }, setSending] = useState({});

  useEffect(() => onStateChange({ isDirty, isSubmitting }), [isDirty, isSubmitting, onStateChange]);
  useBeforeUnload((event) => isDirty && event.preventDefault());

  function moveOnFrom(field) {
    setSkipped(field);
    moveOn();
  }

  function onKeyDown(event) {
    const { name } = event.target;
    if (event.key !== 'Enter' || event.defaultPrevented || !name || name === 'pickupNote') return;
    event.preventDefault();
    moveOnFrom(name);
  }

  async function confirm(event) {
    event.preventDefault();
    if (isSubmitting) return;
    if (!quote) return moveOnFrom(firstMissing);
    const { firstName, pickupNote } = values;
    setSending({ isSubmitting: true });
    try {
      await onSubmit({ quoteId: quote.id, pickupAt: quote.pickupAt, pickupNote, firstName });
    } catch (error) {
      if (['quote_expired', 'time_unavailable'].includes(error.code)) quoteQuery.refetch();
      setSending({ refusal: refusalText(error, firstName) });
    }
  }

  function choose(end, place) {
    set({ [end]: place });
    if (place && !place.needsPin && !values.dropoff) setMapEnd('dropoff');
  }

  /** A number that the map lacks goes with the pin along its street, since the driver needs it. */
  function pick(spot) {
    const typed = values[mapEnd];
    const keepsNumber = typed?.needsPin && isOnStreetOf(typed, spot);
    choose(mapEnd, keepsNumber ? { ...spot, label: typed.label, detail: typed.detail } : spot);
  }

  const placeField = (end, otherEnd, usual = []) => ({
    name: end,
    place: values[end],
    near: values[otherEnd],
    usual: usual.filter((place) => !values[otherEnd] || !isSameSpot(place, values[otherEnd])),
    error: missing === end && t('booking.place.missing'),
    onFocus: () => setMapEnd(end),
    onChange: (place) => choose(end, place),
    onEnter: moveOn,
  });

  return (
    <form ref={form} className="grid gap-4 md:grid-cols-2" onKeyDown={onKeyDown} onSubmit={confirm}>
      <div className="flex min-w-0 flex-col gap-3" onChange={() => refusal && setSending({})}>
        <CallerFields draft={draft} missing={missing} />
        <PlaceField
          label={t('ride.pickup')}
          {...placeField('pickup', 'dropoff', caller?.pickups)}
        />
        <PlaceField
          label={t('ride.destination')}
          {...placeField('dropoff', 'pickup', caller?.dropoffs)}
        />
        <WhenFields draft={draft} missing={missing} />
        <Control
          name="pickupNote"
          label={t('booking.note')}
          maxLength={MAX_LENGTH.pickupNote}
          value={values.pickupNote}
          onChange={({ target }) => set({ pickupNote: target.value })}
        />
        <FareBox query={quoteQuery} onChooseTime={set} onNewCaller={draft.confirmNewCaller} />
        {refusal && <Notice>{refusal}</Notice>}
        <div className="flex flex-wrap justify-end gap-2">
          <Button disabled={isSubmitting} onClick={onCancel}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" variant="primary" busy={isSubmitting}>
            {values.day ? t('reservations.reserve') : t('booking.confirm')}
          </Button>
        </div>
      </div>
      <BookingMap
        pickup={values.pickup}
        dropoff={values.dropoff}
        routeGeometry={quote?.routeGeometry}
        hint={t(`booking.mapSets.${mapEnd}`)}
        onPick={pick}
      />
    </form>
  );
}

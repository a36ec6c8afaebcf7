import { useQuery } from '@tanstack/react-query';
import { momentAt } from '@tyari/common/cityTime.js';
import { useState } from 'react';
import { http } from '../services/http.js';
import { language } from '../services/language.js';
import { parseTime } from '../utils/parse.js';
import { useServerData } from './useServerData.js';

const SHORTEST_NUMBER = /(\d\D*){6}/;

/** What the desk has entered for a caller, with the caller's record and the fare that follow from it. */
export function useBookingDraft() {
  const [entered, setEntered] = useState({
    phone: '',
    pickup: null,
    dropoff: null,
    day: '',
    time: '',
    pickupNote: '',
  });
  // A quote stores its name, so none is asked for while the name is half typed.
  const [isTypingName, setIsTypingName] = useState(false);

  const callerQuery = useServerData(
    '/ops/callers',
    { phone: entered.phone },
    { enabled: SHORTEST_NUMBER.test(entered.phone), gcTime: 0 },
  );
  const caller = callerQuery.data?.caller;
  const isNameFixed = Boolean(caller?.hasApp && caller.firstName);
  // What was typed under a wrong number must not rename the caller whom the right one belongs to.
  const personal = (name) =>
    entered[name] && (entered[name].phone === caller?.phone || !caller?.[name])
      ? entered[name].value
      : caller?.[name];
  const values = {
    ...entered,
    firstName: isNameFixed ? caller.firstName : (personal('firstName') ?? ''),
    language: personal('language') ?? language,
  };
  const set = (changes) => setEntered((before) => ({ ...before, ...changes }));

  const time = parseTime(values.time);
  const trip = {
    phone: caller?.phone,
    firstName: values.firstName.trim(),
    pickup: values.pickup,
    dropoff: values.dropoff,
    language: values.language,
    ...(values.day && { pickupAt: time && momentAt(values.day, time) }),
  };
  const firstMissing = Object.keys(trip).find((name) => !trip[name]);
  const request = { ...trip, isNew: entered.numberOfNewCaller === trip.phone };
  // Never refreshed in the background: after a lost reply, only the same quote gives the same ride.
  const quoteQuery = useQuery({
    queryKey: ['callerQuote', request],
    queryFn: async () => (await http.post('/ops/quotes', request)).quote,
    enabled: !firstMissing && !isTypingName,
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    values,
    set,
    setPersonal: (name, value) => set({ [name]: { value, phone: caller?.phone } }),
    confirmNewCaller: () => set({ numberOfNewCaller: trip.phone }),
    isDirty: Object.values(entered).some(Boolean),
    isNameFixed,
    setIsTypingName,
    firstMissing,
    caller,
    callerQuery,
    quoteQuery,
  };
}

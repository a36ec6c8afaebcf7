import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../../hooks/useServices.js';
import { selectPickup } from '../../../../store/pickupSlice.js';

const TYPING_PAUSE_MS = 200;

/** Searches whenever the typing pauses. The last results stay until the next have come. */
export function usePlaceSearch(text) {
  const { rider } = useServices();
  // Fixed for this search, so that results do not change places while the rider walks.
  const [near] = useState(useSelector(selectPickup));
  const [asked, setAsked] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setAsked(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    ...rider.places.searchQuery(asked, near),
    enabled: asked !== '',
    placeholderData: keepPreviousData,
  });
}

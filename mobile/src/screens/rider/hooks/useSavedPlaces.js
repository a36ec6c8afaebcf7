import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices.js';

const KINDS = ['home', 'work', 'other'];

/** What the screens that add or edit a saved place are called. */
export const savingTitle = ({ kind, editing }, t) =>
  t(`rider.saved.${editing ? 'edit' : 'add'}.${kind}`);

/** `saved` has Home and Work first, each with its `title`. `missing` is those two, if not yet set. */
export function useSavedPlaces() {
  const { t } = useTranslation();
  const { rider } = useServices();
  const query = useQuery(rider.places.savedQuery);
  const ofKind = (kind) => (query.data ?? []).filter((saved) => saved.kind === kind);
  return {
    query,
    saved: KINDS.flatMap(ofKind).map((saved) => ({
      ...saved,
      title: saved.kind === 'other' ? saved.name : t(`rider.saved.${saved.kind}`),
    })),
    missing: query.data ? ['home', 'work'].filter((kind) => ofKind(kind).length === 0) : [],
  };
}

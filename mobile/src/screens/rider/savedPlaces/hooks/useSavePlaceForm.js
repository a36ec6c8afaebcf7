import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../../hooks/useServices.js';

/** Adds a place of some `kind`, or changes the one that is `editing`. Only `other` has a name. */
export function useSavePlaceForm({ kind, editing }, place) {
  const { places } = useServices().rider;
  const savedName = editing?.name ?? '';
  const [typed, setTyped] = useState(savedName);
  const name = typed.trim();
  const changes = {
    ...(name !== savedName && { name }),
    ...(place !== editing?.place && { place }),
  };
  const saving = useMutation({
    mutationFn: () =>
      editing ? places.edit(editing.id, changes) : places.add({ kind, ...changes }),
  });
  const isNamed = kind === 'other';
  const nameRefused = isNamed && saving.error?.code === 'saved_place_exists';

  return {
    isNamed,
    typed,
    saving,
    canSave: Object.keys(changes).length > 0 && (!isNamed || name !== ''),
    unsaved: Boolean(changes.name || (editing && changes.place)) && !saving.isSuccess,
    nameError: nameRefused && saving.error,
    error: !nameRefused && saving.error,

    type(text) {
      setTyped(text);
      if (nameRefused) saving.reset();
    },
  };
}

import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { onReconnect } from '../services/connection.js';
import { t } from '../services/i18n.js';

/** Sends a form through `onSubmit`, as often as it takes, and holds the last `refusal`. */
export function useSubmission(onSubmit) {
  const [idempotencyKey] = useState(uuid);
  const [refusal, setRefusal] = useState(null);
  // After a lost reply the server may hold these, so they are sent again even if changed back.
  const [maybeSaved, setMaybeSaved] = useState([]);

  useEffect(
    () =>
      onReconnect(() =>
        setRefusal((last) => (last?.isUnanswered ? { message: t('form.unanswered') } : last)),
      ),
    [],
  );

  async function submit(entered, editedNames, added) {
    const names = [...editedNames, ...maybeSaved];
    const changes = Object.fromEntries(names.map((name) => [name, entered[name]]));
    setRefusal(null);
    try {
      await onSubmit(
        { ...entered, ...added },
        { changes: { ...changes, ...added }, idempotencyKey },
      );
    } catch (error) {
      if (error.isUnanswered) setMaybeSaved(names);
      throw error;
    }
  }

  return { submit, refusal, setRefusal };
}

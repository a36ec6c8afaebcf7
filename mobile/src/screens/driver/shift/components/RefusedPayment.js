import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { describeError } from '../../../../services/api.js';
import { ActionNotice } from '../../components/ActionNotice.js';

/** A charge that the server will not take. It stays until it does, or until dispatch has it. */
export function RefusedPayment({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { driver } = useServices();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionNotice
        tone="danger"
        title={t('driver.outbox.refusedTitle', { amount: format.money(entry.body.amount) })}
        message={t('driver.outbox.refusedMessage', {
          reason: describeError({ code: entry.refusal }, t),
          time: format.dateTime(entry.tappedAt),
        })}
        actionLabel={t('driver.outbox.handOver')}
        onAction={() => setAsking(true)}
      />
      {asking && (
        <ActionDialog
          destructive
          title={t('driver.outbox.handOverTitle')}
          message={t('driver.outbox.handOverMessage')}
          confirmLabel={t('driver.outbox.handOver')}
          action={() => driver.trip.handOverPayment(entry)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../components/ActionDialog.js';
import { Amount } from '../../../components/Amount.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Notice } from '../../../components/Notice.js';
import { Pill } from '../../../components/Pill.js';
import { RouteEnds } from '../../../components/RouteEnds.js';
import { Text } from '../../../components/Text.js';
import { useOnline } from '../../../hooks/useOnline.js';
import { useServices } from '../../../hooks/useServices.js';
import { RebookButton } from '../components/RebookButton.js';
import { ChangeTimeDialog } from './ChangeTimeDialog.js';
import { useStyles } from './reservations.styles.js';
import { useWhen } from '../hooks/useWhen.js';

export function ReservationCard({ reservation }) {
  const { id, status, state, tone, pickupAt, pickupNote, cancelReason } = reservation;
  const { t } = useTranslation();
  const styles = useStyles();
  const { rider } = useServices();
  const { when } = useWhen();
  const action = { size: 'small', style: styles.button, disabled: !useOnline() };
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <Card tone={tone}>
      <Row spread>
        <Text variant="bodyStrong">{when(pickupAt)}</Text>
        <Pill tone={tone} label={t(`reservations.state.${state}`)} />
      </Row>
      <Row>
        <Stack grow>
          <RouteEnds compact pickup={reservation.pickup} dropoff={reservation.dropoff} />
        </Stack>
        {status === 'booked' && <Amount variant="bodyStrong" value={reservation.fare} />}
      </Row>
      {pickupNote && <Notice tone="neutral" icon="chat" message={pickupNote} />}
      {state === 'inDoubt' && <Notice tone={tone} message={t('reservations.inDoubt')} />}
      {status === 'booked' ? (
        <Row gap="sm" style={styles.buttons}>
          <Button
            label={t('reservations.changeTime')}
            variant="secondary"
            {...action}
            onPress={() => setDialog('time')}
          />
          <Button
            label={t('app.cancel')}
            variant="dangerSoft"
            {...action}
            onPress={() => setDialog('cancel')}
          />
        </Row>
      ) : (
        <>
          <Text variant="small" color="textMuted">
            {t('reservations.cancelledBecause', { context: cancelReason })}
          </Text>
          <RebookButton ride={reservation} note={pickupNote} size="small" />
        </>
      )}
      {dialog === 'time' && <ChangeTimeDialog reservation={reservation} onClose={close} />}
      {dialog === 'cancel' && (
        <ActionDialog
          destructive
          title={t('reservations.cancel.title')}
          message={`${when(pickupAt)} · ${reservation.dropoff.label}`}
          confirmLabel={t('reservations.cancel.confirm')}
          dismissLabel={t('reservations.cancel.keep')}
          action={() => rider.reservations.cancel(id)}
          onClose={close}
        />
      )}
    </Card>
  );
}

import { APPROVAL_REF_DIGITS } from '@tyari/common/limits.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field.js';
import { Notice } from '../../../components/Notice.js';
import { useServices } from '../../../hooks/useServices.js';
import { makeStyles } from '../../../styles/theme/index.js';
import { DriverScreen } from '../components/DriverScreen.js';
import { OutboxNotice } from '../components/OutboxNotice.js';
import { AmountCard } from './components/AmountCard.js';
import { CardDeclined } from './components/CardDeclined.js';
import { ApproveButtons, ChargedQuestion } from './components/PaymentButtons.js';

// Room for a whole approval code, so that one is refused rather than cut. Not for a card number.
const MOST_DIGITS_TYPED = 6;

/** Takes the card payment. If the trip is cancelled meanwhile, it asks whether that happened. */
export function PaymentScreen({ job }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { trip } = useServices().driver;
  const field = useRef(null);
  const [reference, setReference] = useState('');
  const [refused, setRefused] = useState(false);
  const { ride } = job;
  const cancelled = job.status === 'cancelled';
  const digits = APPROVAL_REF_DIGITS;

  const confirm = () => trip.confirmPayment(ride.id, reference);

  function checkReference() {
    const valid = [0, digits].includes(reference.length);
    setRefused(!valid);
    if (!valid) field.current.focus();
    return valid;
  }

  function type(text) {
    setReference(text.replace(/\D/g, '').slice(0, MOST_DIGITS_TYPED));
    setRefused(false);
  }

  return (
    <DriverScreen
      title={t('driver.payment.title')}
      footer={
        cancelled ? (
          <ChargedQuestion
            fare={ride.fare}
            checkReference={checkReference}
            onCharged={confirm}
            onNotCharged={() => trip.reportNotCharged(ride.id)}
          />
        ) : (
          <ApproveButtons onApproved={() => checkReference() && confirm()} />
        )
      }
    >
      {cancelled && (
        <Notice
          tone="danger"
          title={t(`driver.ended.cancelledBy.${ride.cancelledBy}`)}
          message={t('driver.payment.cancelledMessage')}
        />
      )}
      <AmountCard ride={ride} due={!cancelled} />
      <Field
        ref={field}
        label={t('driver.payment.reference')}
        hint={!refused && t('driver.payment.referenceHint', { digits })}
        error={refused && t('driver.payment.referenceInvalid', { digits })}
        inputMode="numeric"
        enterKeyHint="done"
        autoComplete="off"
        style={styles.reference}
        value={reference}
        onChangeText={type}
      />
      {!cancelled && <CardDeclined job={job} />}
      <OutboxNotice />
    </DriverScreen>
  );
}

const useStyles = makeStyles(({ spacing, typography }) => ({
  reference: {
    fontFamily: typography.h3.fontFamily,
    fontSize: typography.h3.fontSize,
    letterSpacing: spacing.sm,
  },
}));

import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';
import { FareTotal } from '../../components/FareLines.js';
import { DocumentRow } from './DocumentRow.js';
import { MoneyHeading } from './MoneyHeading.js';

export function CreditNoteCard({ rideId, note: { number, kind, amount, reason, issuedAt } }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  return (
    <Card tone="primary">
      <MoneyHeading
        icon="undo"
        tone="primary"
        title={t(`ride.creditNote.kind.${kind}`)}
        at={issuedAt}
      />
      {reason && <Text color="textMuted">{t('rider.ending.reason', { reason })}</Text>}
      <FareTotal label={t('ride.creditNote.credited')} total={amount} />
      <Divider />
      <DocumentRow
        label={t('ride.creditNote.number')}
        number={number}
        shareLabel={t('rider.receipt.shareCreditNote', { number })}
        fetchPdf={() => rider.rides.creditNotePdf(rideId, number)}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Card } from '../../../../components/Card.js';
import { useServices } from '../../../../hooks/useServices.js';
import { FareLines, FareTotal } from '../../components/FareLines.js';
import { DocumentRow } from './DocumentRow.js';
import { MoneyHeading } from './MoneyHeading.js';

export function ReceiptCard({ receipt }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  return (
    <Card tone="success">
      <MoneyHeading icon="check" tone="success" title={t('ride.paidByCard')} at={receipt.paidAt} />
      <Divider />
      <FareLines lines={receipt.lines}>
        <FareTotal total={receipt.total} />
      </FareLines>
      <Divider />
      <DocumentRow
        label={t('rider.receipt.number')}
        number={receipt.number}
        shareLabel={t('rider.receipt.sharePdf')}
        fetchPdf={() => rider.rides.receiptPdf(receipt.rideId)}
      />
    </Card>
  );
}

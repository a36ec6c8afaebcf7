import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { IconDisc } from '../../../../components/Icon.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useServices } from '../../../../hooks/useServices.js';
import { FareLines, FareTotal } from '../../components/FareLines.js';

export function ReceiptCard({ receipt }) {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const { rider, sharing } = useServices();
  const pdf = useMutation({
    mutationFn: async () =>
      sharing.sharePdf({
        fileName: `Tyari-${receipt.number}.pdf`,
        bytes: await rider.rides.receiptPdf(receipt.rideId),
      }),
  });

  return (
    <Card tone="success">
      <Row>
        <IconDisc name="check" tone="success" />
        <Stack grow>
          <Text variant="bodyStrong">{t('ride.paidByCard')}</Text>
          <Text variant="small" color="textMuted">
            {dateTime(receipt.paidAt)}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <FareLines lines={receipt.lines}>
        <FareTotal total={receipt.total} />
      </FareLines>
      <Divider />
      <Row spread>
        <Stack accessible>
          <Text variant="caption" color="textMuted">
            {t('rider.receipt.number')}
          </Text>
          <Text variant="small" selectable>
            {receipt.number}
          </Text>
        </Stack>
        <Button
          label={t('rider.receipt.pdf')}
          aria-label={t('rider.receipt.sharePdf')}
          icon="ios-share"
          variant="secondary"
          size="small"
          loading={pdf.isPending}
          onPress={() => pdf.mutate()}
        />
      </Row>
      <InlineError error={pdf.error} />
    </Card>
  );
}

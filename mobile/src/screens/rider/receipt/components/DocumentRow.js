import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { Text } from '../../../../components/Text.js';
import { useServices } from '../../../../hooks/useServices.js';

/** The number of a receipt or a credit note, and the button that shares its PDF. */
export function DocumentRow({ label, number, shareLabel, fetchPdf }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const pdf = useMutation({
    mutationFn: async () =>
      sharing.sharePdf({ fileName: `Tyari-${number}.pdf`, bytes: await fetchPdf() }),
  });

  return (
    <>
      <Row spread>
        <Stack accessible>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="small" selectable>
            {number}
          </Text>
        </Stack>
        <Button
          label={t('rider.receipt.pdf')}
          aria-label={shareLabel}
          icon="ios-share"
          variant="secondary"
          size="small"
          loading={pdf.isPending}
          onPress={() => pdf.mutate()}
        />
      </Row>
      <InlineError error={pdf.error} />
    </>
  );
}

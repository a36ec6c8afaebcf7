import { useTranslation } from 'react-i18next';
import { Amount } from '../../../components/Amount.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';

// An amount that large text pushes to the next line stays in its column.
const AT_RIGHT = { marginLeft: 'auto' };

/** `lines` are `{ code, amount }`, as on a receipt. Children go under them. */
export function FareLines({ lines, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {lines.map(({ code, amount }) => (
        <Row key={code} accessible spread>
          <Text variant="small" color="textMuted">
            {t(`ride.fare.${code}`)}
          </Text>
          <Amount variant="small" value={amount} style={AT_RIGHT} />
        </Row>
      ))}
      {children}
    </Stack>
  );
}

export function FareTotal({ label, total, style }) {
  const { t } = useTranslation();
  return (
    <Row accessible spread style={style}>
      <Text variant="bodyStrong">{label ?? t('ride.fare.total')}</Text>
      <Amount variant="h2" value={total} style={AT_RIGHT} />
    </Row>
  );
}

import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';

export function Fact({ label, value }) {
  return (
    <Row accessible spread>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant="small" selectable>
        {value}
      </Text>
    </Row>
  );
}

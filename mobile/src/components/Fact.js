import { Row } from './Layout.js';
import { Text } from './Text.js';

/** A label and its value on one line. `variant` is the value's. */
export function Fact({ label, value, variant = 'small' }) {
  return (
    <Row accessible spread>
      <Text variant="small" color="textMuted">
        {label}
      </Text>
      <Text variant={variant} selectable>
        {value}
      </Text>
    </Row>
  );
}

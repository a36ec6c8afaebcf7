import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Stars } from './Stars.js';

export function RatingCard({ title, rating: { stars, feedback }, tone }) {
  return (
    <Card tone={tone}>
      <Row spread>
        <Text variant="bodyStrong">{title}</Text>
        <Stars stars={stars} />
      </Row>
      {Boolean(feedback) && (
        <Text color="textMuted" selectable>
          {feedback}
        </Text>
      )}
    </Card>
  );
}

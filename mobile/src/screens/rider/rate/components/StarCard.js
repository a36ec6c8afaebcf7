import { MOST_STARS } from '@tyari/common/limits.js';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/Avatar.js';
import { Card } from '../../../../components/Card.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useShortPhone } from '../../../../hooks/useShortPhone.js';
import { makeStyles } from '../../../../styles/theme/index.js';
import { Star, STAR_COUNTS } from '../../components/Stars.js';

export function StarCard({ driver, stars, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const short = useShortPhone();
  const name = driver?.fullName;

  function choose(count) {
    selectionAsync();
    onChange(count);
  }

  return (
    <Card style={styles.card}>
      {name && !short && <Avatar name={name} photoUrl={driver.photoUrl} size={72} />}
      <Text variant="h3" centred>
        {t('rider.rate.question')}
      </Text>
      {name && (
        <Text variant="small" color="textMuted" centred>
          {t('rider.rate.withDriver', { name })}
        </Text>
      )}
      <Row role="radiogroup" aria-label={t('rider.rate.question')} gap="none">
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === stars}
            aria-label={t('rider.rate.stars', { stars: count, most: MOST_STARS })}
            borderless
            style={styles.star}
            onPress={() => choose(count)}
          >
            <Star lit={count <= stars} size={42} />
          </Touchable>
        ))}
      </Row>
      <Text variant="smallStrong" color={stars ? 'text' : 'textMuted'}>
        {t(`rider.rate.verdict.${stars}`)}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  card: { alignItems: 'center', gap: spacing.sm },
  star: { padding: spacing.xs, borderRadius: radius.round },
}));

import { MOST_STARS } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Row } from '../../../components/Layout.js';

export const STAR_COUNTS = Array.from({ length: MOST_STARS }, (_, index) => index + 1);

/** Amber alone is too faint on white, so a lit star keeps its outline. */
export function Star({ lit, size }) {
  return (
    <View>
      {lit && (
        <View style={StyleSheet.absoluteFill}>
          <Icon name="star" color="warning" size={size} />
        </View>
      )}
      <Icon name="star-border" color={lit ? 'warningText' : 'outline'} size={size} />
    </View>
  );
}

export function Stars({ stars }) {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('rider.rate.stars', { stars, most: MOST_STARS })}
      gap="none"
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} lit={count <= stars} size={22} />
      ))}
    </Row>
  );
}

import { useTranslation } from 'react-i18next';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { describeCountry } from '../../../../services/phoneNumbers.js';
import { useStyles } from '../PhoneScreen.styles.js';

export function CountryButton({ country, onPress }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { name, callingCode } = describeCountry(country, i18n.language);
  return (
    <Touchable
      aria-label={t('auth.country.change', { name, callingCode })}
      borderless
      style={styles.country}
      onPress={onPress}
    >
      <Row gap="none">
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          +{callingCode}
        </Text>
        <Icon name="arrow-drop-down" />
      </Row>
    </Touchable>
  );
}

import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../../assets/logo.png';
import { Card } from '../../../components/Card.js';
import { FormScroll } from '../../../components/FormScroll.js';
import { Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { useShortPhone } from '../../../hooks/useShortPhone.js';
import { useStyles } from './AuthCard.styles.js';

/** A centred card under the round logo. `below` goes under the card. */
export function AuthCard({ title, message, below, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const short = useShortPhone();
  return (
    <FormScroll
      style={{ marginTop: top, marginBottom: bottom }}
      contentContainerStyle={styles.page}
    >
      <Image source={logo} aria-label="Tyari" style={short ? styles.smallLogo : styles.logo} />
      <Card style={[styles.card, !short && styles.roomyCard]}>
        <Stack gap="sm">
          <Text role="heading" variant={short ? 'h2' : 'h1'} centred>
            {title}
          </Text>
          <Text color="textMuted" centred>
            {message}
          </Text>
        </Stack>
        {children}
      </Card>
      {below}
    </FormScroll>
  );
}

import { useNavigation } from '@react-navigation/native';
import { outcomeOfCharge, paymentStands } from '@tyari/common/ledger.js';
import { isOpen } from '@tyari/common/rideStates.js';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../../components/Amount.js';
import { Card } from '../../../../components/Card.js';
import { Row, Stack } from '../../../../components/Layout.js';
import { StatusPill, statusTone } from '../../../../components/Pill.js';
import { RouteEnds } from '../../../../components/RouteEnds.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { RebookButton } from '../../components/RebookButton.js';
import { useStyles } from '../HistoryScreen.styles.js';

export const RideCard = memo(function RideCard({ ride }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { dateTime, money } = useFormat();
  const [{ width, height }, setButtonSize] = useState({});
  const open = isOpen(ride.status);
  const { charge } = ride;
  const isCharged = charge ? paymentStands(charge) : Boolean(ride.receipt);
  const neverCharged = !open && !isCharged;
  const outcome = outcomeOfCharge(ride);

  return (
    <Card flush tone={statusTone(ride.status)}>
      <Touchable
        onPress={() =>
          open ? navigation.popToTop() : navigation.navigate('PastRide', { rideId: ride.id })
        }
      >
        <Stack gap="sm" style={styles.ride}>
          <Row spread>
            <Text variant="small" color="textMuted">
              {dateTime(ride.createdAt)}
            </Text>
            <StatusPill status={ride.status} />
          </Row>
          <RouteEnds compact pickup={ride.pickup} dropoff={ride.dropoff} />
          {outcome && (
            <Text variant="small" color="textMuted">
              {t(`rider.history.charge.${outcome}`, { refunded: money(charge.refunded) })}
            </Text>
          )}
          <Row spread style={styles.fare}>
            <Amount
              value={paymentStands(charge) ? charge.charged : ride.fare}
              variant="h3"
              color={neverCharged ? 'textMuted' : 'text'}
              style={neverCharged && styles.struck}
            />
            {/* Keeps room for the button, which large text moves to a line of its own. */}
            <View style={{ width, height }} />
          </Row>
        </Stack>
      </Touchable>
      {!open && (
        <RebookButton
          ride={ride}
          size="small"
          style={styles.rebook}
          onLayout={({ nativeEvent }) => setButtonSize(nativeEvent.layout)}
        />
      )}
    </Card>
  );
});

import { CITY_CENTRE } from '@tyari/common/city.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Row, Stack } from '../../../components/Layout.js';
import { PositionMarker } from '../../../components/map/markers.js';
import { PinMapScreen } from '../../../components/map/PinMapScreen.js';
import { Notice } from '../../../components/Notice.js';
import { EndDot } from '../../../components/RouteEnds.js';
import { Text } from '../../../components/Text.js';
import { selectPickup, selectRiderPosition } from '../../../store/pickupSlice.js';
import { MapBackButton } from '../components/MapBackButton.js';
import { useChoosePlace } from '../hooks/useChoosePlace.js';
import { useSpot } from '../hooks/useSpot.js';
import { useStyles } from './MapPickScreen.styles.js';
import { useTypedAddress } from './hooks/useTypedAddress.js';

/**
 * `roughly` is a search result that the rider has to pin down: a guess, a long street, or an address
 * that the map lacks. An address keeps its label along its street, since the driver needs the number.
 */
export function MapPickScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { goal, roughly } = route.params;
  const task = roughly?.isGuess ? 'guess' : (roughly?.kind ?? 'any');
  const position = useSelector(selectRiderPosition);
  const pickup = useSelector(selectPickup);
  const [{ lat, lng }, setPoint] = useState(roughly ?? pickup ?? CITY_CENTRE);
  const spot = useSpot({ lat, lng });
  const typed = roughly?.kind === 'address' ? roughly : null;
  const address = useTypedAddress(typed, { lat, lng }, spot);
  const choose = useChoosePlace(goal);
  const end = goal.choose === 'pickup' ? 'pickup' : 'dropoff';
  const detail = address ? t('rider.pick.pinAt', { spot: spot.label }) : spot.detail;

  return (
    <PinMapScreen
      end={end}
      point={{ lat, lng }}
      onMove={setPoint}
      movesOnTap
      markers={position && <PositionMarker point={position} />}
      top={<MapBackButton />}
      footer={
        <Button
          label={t(`rider.pick.confirm.${goal.choose}`)}
          disabled={spot.outside}
          // Until the spot has its name, it is not known whether the house number still applies.
          loading={Boolean(typed) && !address && spot.naming}
          onPress={() => choose({ lat, lng, label: address?.label })}
        />
      }
    >
      {spot.outside ? (
        <Notice
          tone="danger"
          title={t('errors.outside_service_area')}
          message={t('rider.pick.outside')}
        />
      ) : (
        <Stack gap="xs">
          <Text role="heading" variant="h3">
            {t(roughly ? 'rider.pick.whereExactly' : 'rider.search.chooseOnMap')}
          </Text>
          <Text variant="small" color="textMuted">
            {t(`rider.pick.hint.${task}`)}
          </Text>
        </Stack>
      )}
      <Row accessible aria-live="polite" style={styles.spot}>
        <EndDot end={end} />
        <Stack grow>
          <Text variant="bodyStrong" numberOfLines={1}>
            {address?.label ?? spot.label}
          </Text>
          {Boolean(detail) && (
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </Stack>
      </Row>
    </PinMapScreen>
  );
}

import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Announcement } from '../../../components/Announcement.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row, Stack } from '../../../components/Layout.js';
import { PositionMarker } from '../../../components/map/markers.js';
import { PinMapScreen } from '../../../components/map/PinMapScreen.js';
import { useShortPhone } from '../../../hooks/useShortPhone.js';
import { pickupChosen, selectPickup, selectRiderPosition } from '../../../store/pickupSlice.js';
import { MenuButtons } from '../components/MenuButtons.js';
import { useSpot } from '../hooks/useSpot.js';
import { NextReservation } from '../reservations/NextReservation.js';
import { PickupStatus } from './components/PickupStatus.js';
import { Shortcuts } from './components/Shortcuts.js';
import { TripFields } from './components/TripFields.js';
import { useDevicePosition } from './hooks/useDevicePosition.js';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const position = useSelector(selectRiderPosition);
  const pickup = useSelector(selectPickup);
  const { label, outside } = useSpot(pickup);
  const locate = useDevicePosition();
  // Above a tall card, a column of buttons would reach those at the top.
  const Controls = useShortPhone() ? Row : Stack;

  return (
    <PinMapScreen
      end="pickup"
      point={pickup}
      onMove={(point) => dispatch(pickupChosen(point))}
      markers={position && <PositionMarker point={position} />}
      top={<MenuButtons />}
      control={
        <Controls gap="sm">
          <IconButton
            floating
            icon="map"
            label={t('rider.area.show')}
            onPress={() => navigation.navigate('ServiceArea')}
          />
          <IconButton
            floating
            icon={position ? 'my-location' : 'location-searching'}
            color="primary"
            label={t('rider.home.useMyLocation')}
            onPress={position ? () => dispatch(pickupChosen(null)) : locate}
          />
        </Controls>
      }
    >
      <Announcement closable />
      <NextReservation />
      <PickupStatus pickup={pickup} outside={outside} />
      <TripFields pickupLabel={pickup && label} />
      <Shortcuts />
    </PinMapScreen>
  );
}

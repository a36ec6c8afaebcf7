import { boundsOfAreas } from '@tyari/common/mapLayers.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Stack } from '../../../components/Layout.js';
import { MapLayout } from '../../../components/map/MapLayout.js';
import { PositionMarker } from '../../../components/map/markers.js';
import { Text } from '../../../components/Text.js';
import { useServiceInfo } from '../../../hooks/useServiceInfo.js';
import { selectRiderPosition } from '../../../store/pickupSlice.js';
import { MapBackButton } from '../components/MapBackButton.js';

function messageFor(areas) {
  if (!areas) return 'app.loadsWhenOnline';
  return areas.length > 0 ? 'rider.area.message' : 'rider.area.none';
}

export function ServiceAreaScreen({ navigation }) {
  const { t } = useTranslation();
  const { areas } = useServiceInfo();
  const position = useSelector(selectRiderPosition);
  const view = useMemo(
    () => (areas?.length ? { bounds: boundsOfAreas(areas) } : undefined),
    [areas],
  );
  return (
    <MapLayout
      areas={areas}
      view={view}
      markers={position && <PositionMarker point={position} />}
      top={<MapBackButton />}
      footer={<Button label={t('app.done')} onPress={navigation.goBack} />}
    >
      <Stack gap="xs">
        <Text role="heading" variant="h3">
          {t('rider.area.title')}
        </Text>
        <Text color="textMuted">{t(messageFor(areas))}</Text>
      </Stack>
    </MapLayout>
  );
}

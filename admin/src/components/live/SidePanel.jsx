import { Tab, TabGroup, TabList, TabPanel, TabPanels } from '@headlessui/react';
import { useState } from 'react';
import { useLocation } from 'react-router-dom';
import { useAlerts } from '../../hooks/useAlerts.js';
import { KEPT_FRESH, useServerData } from '../../hooks/useServerData.js';
import { t } from '../../services/i18n.js';
import { Card } from '../common/Card.jsx';
import { Loaded } from '../common/Loaded.jsx';
import { Pill } from '../common/Pill.jsx';
import { RESERVATIONS_HASH } from '../reservations/reservationAlertKinds.js';
import { ReservationList } from '../reservations/ReservationList.jsx';
import { AlertList } from './AlertList.jsx';
import { CarList } from './CarList.jsx';

const TAB =
  'flex h-12 grow items-center justify-center gap-1 border-b-2 text-sm font-semibold text-text-muted -outline-offset-4 data-selected:border-primary data-selected:text-primary';
const PANEL = 'relative h-full overflow-y-auto -outline-offset-2';
const RESERVATIONS_TAB = 2;

function useTab() {
  const { hash, key } = useLocation();
  const [tab, setTab] = useState(0);
  const [followedLink, setFollowedLink] = useState(null);
  if (hash === RESERVATIONS_HASH && key !== followedLink) {
    setFollowedLink(key);
    setTab(RESERVATIONS_TAB);
  }
  return [tab, setTab];
}

export function SidePanel({ cars, onChoose }) {
  const alertsQuery = useAlerts();
  const alertCount = alertsQuery.data?.alerts.length ?? 0;
  const reservationsQuery = useServerData('/ops/reservations', {}, KEPT_FRESH);
  const reservationCount = reservationsQuery.data?.reservations.length ?? 0;
  const [tab, setTab] = useTab();

  return (
    <Card flush>
      <TabGroup selectedIndex={tab} onChange={setTab} className="flex h-full flex-col">
        <TabList className="flex">
          <Tab className={TAB}>
            {t('live.alerts.title')} {alertCount > 0 && <Pill tone="danger">{alertCount}</Pill>}
          </Tab>
          <Tab className={TAB}>
            {t('live.cars.title')} <Pill>{cars.length}</Pill>
          </Tab>
          <Tab className={TAB}>
            {t('reservations.title')} {reservationCount > 0 && <Pill>{reservationCount}</Pill>}
          </Tab>
        </TabList>
        <TabPanels className="min-h-0 flex-1">
          <TabPanel className={PANEL}>
            <Loaded query={alertsQuery}>{({ alerts }) => <AlertList alerts={alerts} />}</Loaded>
          </TabPanel>
          <TabPanel className={PANEL}>
            <CarList cars={cars} onChoose={onChoose} />
          </TabPanel>
          <TabPanel className={PANEL}>
            <Loaded query={reservationsQuery}>{(data) => <ReservationList {...data} />}</Loaded>
          </TabPanel>
        </TabPanels>
      </TabGroup>
    </Card>
  );
}

import { Tab, TabGroup, TabList, TabPanel, TabPanels } from '@headlessui/react';
import { useAlerts } from '../../hooks/useAlerts.js';
import { t } from '../../services/i18n.js';
import { Card } from '../common/Card.jsx';
import { Loaded } from '../common/Loaded.jsx';
import { Pill } from '../common/Pill.jsx';
import { AlertList } from './AlertList.jsx';
import { CarList } from './CarList.jsx';

const TAB =
  'flex h-12 grow items-center justify-center gap-2 border-b-2 text-sm font-semibold text-text-muted -outline-offset-4 data-selected:border-primary data-selected:text-primary';
const PANEL = 'relative h-full overflow-y-auto -outline-offset-2';

export function SidePanel({ cars, onChoose }) {
  const alertsQuery = useAlerts();
  const alertCount = alertsQuery.data?.alerts.length ?? 0;

  return (
    <Card flush>
      <TabGroup className="flex h-full flex-col">
        <TabList className="flex">
          <Tab className={TAB}>
            {t('live.alerts.title')} {alertCount > 0 && <Pill tone="danger">{alertCount}</Pill>}
          </Tab>
          <Tab className={TAB}>
            {t('live.cars.title')} <Pill>{cars.length}</Pill>
          </Tab>
        </TabList>
        <TabPanels className="min-h-0 flex-1">
          <TabPanel className={PANEL}>
            <Loaded query={alertsQuery}>{({ alerts }) => <AlertList alerts={alerts} />}</Loaded>
          </TabPanel>
          <TabPanel className={PANEL}>
            <CarList cars={cars} onChoose={onChoose} />
          </TabPanel>
        </TabPanels>
      </TabGroup>
    </Card>
  );
}

import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { FleetBoard } from '../components/live/FleetBoard.jsx';
import { useFleetData } from '../hooks/useFleetData.js';
import { t } from '../services/i18n.js';

export default function LivePage() {
  const { fleetQuery, areas } = useFleetData();

  return (
    <Page
      title={t('live.title')}
      subtitle={t('live.subtitle')}
      className="h-full min-h-220 lg:min-h-150"
    >
      <Loaded query={fleetQuery}>{(fleet) => <FleetBoard {...fleet} areas={areas} />}</Loaded>
    </Page>
  );
}

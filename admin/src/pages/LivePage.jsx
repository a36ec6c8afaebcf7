import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { FleetBoard } from '../components/live/FleetBoard.jsx';
import { useFleetData } from '../hooks/useFleetData.js';

export default function LivePage() {
  const { fleetQuery, areas } = useFleetData();

  return (
    <Page
      title="Live"
      subtitle="Every car on shift and every waiting rider, as they move."
      className="h-full min-h-220 lg:min-h-150"
    >
      <Loaded query={fleetQuery}>{(fleet) => <FleetBoard {...fleet} areas={areas} />}</Loaded>
    </Page>
  );
}

import { OpenAlarms } from '../components/alarms/OpenAlarms.jsx';
import { BookButton } from '../components/booking/BookButton.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { AnnounceButton, Announcements } from '../components/live/Announcements.jsx';
import { FleetBoard } from '../components/live/FleetBoard.jsx';
import { useFleetData } from '../hooks/useFleetData.js';
import { t } from '../services/i18n.js';

export default function LivePage() {
  const { fleetQuery, areas } = useFleetData();

  return (
    <Page
      title={t('live.title')}
      subtitle={t('live.subtitle')}
      actions={
        <>
          <AnnounceButton />
          <BookButton />
        </>
      }
      className="min-h-full"
    >
      <OpenAlarms />
      <Announcements />
      <Loaded query={fleetQuery}>{(fleet) => <FleetBoard {...fleet} areas={areas} />}</Loaded>
    </Page>
  );
}

import { Back } from '../components/common/Back.jsx';
import { Card } from '../components/common/Card.jsx';
import { PhoneLink } from '../components/common/cells.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { NotesCard } from '../components/notes/NotesCard.jsx';
import { RiderActions } from '../components/riders/RiderActions.jsx';
import { RiderFigures, UnpaidFares } from '../components/riders/RiderFigures.jsx';
import { RiderNotices } from '../components/riders/RiderNotices.jsx';
import { RideTable } from '../components/rides/RideTable.jsx';
import { useRiderData } from '../hooks/useRiderData.js';
import { isUnknownId } from '../services/http.js';
import { t } from '../services/i18n.js';
import { formatDate, orNoName } from '../utils/format.js';
import NotFoundPage from './NotFoundPage.jsx';

const nameOf = ({ firstName, erasedAt }) => (erasedAt ? t('common.erased') : orNoName(firstName));

function Subtitle({ rider: { phone, isGuest, createdAt } }) {
  return (
    <>
      {phone && (
        <>
          <PhoneLink phone={phone} />
          {' · '}
        </>
      )}
      {t(`riders.since.${isGuest ? 'guest' : 'rider'}`, { date: formatDate(createdAt) })}
    </>
  );
}

export default function RiderPage() {
  const { query, rides } = useRiderData();
  const rider = query.data?.rider;
  if (isUnknownId(query.error)) return <NotFoundPage />;

  return (
    <Page
      above={<Back />}
      title={rider ? nameOf(rider) : t('common.rider')}
      subtitle={rider && <Subtitle rider={rider} />}
      actions={rider && !rider.erasedAt && <RiderActions rider={rider} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            {!rider.erasedAt && <RiderNotices rider={rider} />}
            <RiderFigures rider={rider} />
            {rider.unpaidFares.length > 0 && <UnpaidFares fares={rider.unpaidFares} />}
            {!rider.erasedAt && (
              <NotesCard path={`/ops/riders/${rider.id}/notes`} notes={rider.notes} />
            )}
            <Card flush title={t('rides.title')}>
              <RideTable isOneRider list={rides} />
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}

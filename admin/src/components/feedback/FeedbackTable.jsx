import { Check, MessageSquareText, Undo2 } from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { orErased } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Moment, Stars, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';

function Handled({ rating: { rideId, handledAt, handledByName } }) {
  const toggle = () =>
    saveAtOnce(
      http.patch(`/ops/feedback/${rideId}`, { handled: !handledAt }),
      handledAt ? 'Feedback reopened.' : 'Feedback marked as handled.',
    );

  // One button serves both states, so that it keeps the keyboard's focus.
  return (
    <div className="flex w-38 items-center justify-between gap-2">
      {handledAt && (
        <TwoLines second={handledByName && `by ${handledByName}`}>
          <span className="font-semibold text-success-text">Handled</span>
        </TwoLines>
      )}
      <Button
        small
        onClick={toggle}
        {...(handledAt
          ? { variant: 'quiet', icon: Undo2, label: 'Reopen' }
          : { icon: Check, children: 'Mark handled' })}
      />
    </div>
  );
}

const COLUMNS = [
  { header: 'Rated', cell: ({ createdAt, rideId }) => <Moment at={createdAt} rideId={rideId} /> },
  {
    header: 'Feedback',
    cell: ({ stars, feedback }) => (
      <div className="flex max-w-lg flex-col gap-1">
        <Stars stars={stars} />
        {feedback && <p className="wrap-anywhere whitespace-pre-line">{feedback}</p>}
      </div>
    ),
  },
  { header: 'Rider', wideOnly: true, cell: ({ riderName }) => riderName },
  { header: 'Driver', cell: ({ driverName }) => orErased(driverName) },
  { header: 'Follow-up', isActions: true, cell: (rating) => <Handled rating={rating} /> },
];

const BLANK = {
  icon: MessageSquareText,
  title: 'No feedback yet',
  hint: 'Riders can rate each trip once they have its receipt.',
};

export function FeedbackTable(props) {
  const navigate = useNavigate();
  return (
    <Table
      label="Feedback"
      columns={COLUMNS}
      rowKey={(rating) => rating.rideId}
      blank={BLANK}
      onOpen={({ rideId }) => navigate(`/rides/${rideId}`)}
      {...props}
    />
  );
}

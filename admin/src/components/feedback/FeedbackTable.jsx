import { MessageSquareText } from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { orErased } from '../../utils/format.js';
import { Moment } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { FollowUp } from './FollowUp.jsx';
import { Rating } from './Rating.jsx';

const COLUMNS = [
  {
    header: t('feedback.rated'),
    cell: ({ createdAt, rideId }) => <Moment at={createdAt} rideId={rideId} />,
  },
  {
    header: t('feedback.title'),
    isLong: true,
    cell: (rating) => (
      <Rating rating={rating}>
        {rating.note && (
          <p className="text-text-muted">{t('feedback.note', { note: rating.note })}</p>
        )}
      </Rating>
    ),
  },
  { header: t('common.rider'), wideOnly: true, cell: ({ riderName }) => riderName },
  { header: t('common.driver'), cell: ({ driverName }) => orErased(driverName) },
  {
    header: t('feedback.followUp'),
    isActions: true,
    cell: (rating) => <FollowUp rating={rating} className="w-38" />,
  },
];

const BLANK = {
  icon: MessageSquareText,
  title: t('feedback.empty.title'),
  hint: t('feedback.empty.hint'),
};

export function FeedbackTable(props) {
  const navigate = useNavigate();
  return (
    <Table
      label={t('feedback.title')}
      columns={COLUMNS}
      rowKey={(rating) => rating.rideId}
      blank={BLANK}
      onOpen={({ rideId }) => navigate(`/rides/${rideId}`)}
      {...props}
    />
  );
}

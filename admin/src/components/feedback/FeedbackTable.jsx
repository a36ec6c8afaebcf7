import { Check, MessageSquareText, Undo2 } from 'lucide-react';
import { useNavigate } from 'react-router-dom';
import { saveAtOnce } from '../../services/changes.js';
import { http } from '../../services/http.js';
import { t } from '../../services/i18n.js';
import { orErased } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Moment, Stars, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';

function Handled({ rating: { rideId, handledAt, handledByName } }) {
  const toggle = () =>
    saveAtOnce(
      http.patch(`/ops/feedback/${rideId}`, { handled: !handledAt }),
      handledAt ? t('feedback.reopened') : t('feedback.markedHandled'),
    );

  // One button serves both states, so that it keeps the keyboard's focus.
  return (
    <div className="flex w-38 items-center justify-between gap-2">
      {handledAt && (
        <TwoLines second={handledByName && t('feedback.handledBy', { name: handledByName })}>
          <span className="font-semibold text-success-text">{t('feedback.handled')}</span>
        </TwoLines>
      )}
      <Button
        small
        onClick={toggle}
        {...(handledAt
          ? { variant: 'quiet', icon: Undo2, label: t('feedback.reopen') }
          : { icon: Check, children: t('feedback.markHandled') })}
      />
    </div>
  );
}

const COLUMNS = [
  {
    header: t('feedback.rated'),
    cell: ({ createdAt, rideId }) => <Moment at={createdAt} rideId={rideId} />,
  },
  {
    header: t('feedback.title'),
    isLong: true,
    cell: ({ stars, feedback }) => (
      <div className="flex max-w-lg flex-col gap-1">
        <Stars stars={stars} />
        {feedback && <p className="wrap-anywhere whitespace-pre-line">{feedback}</p>}
      </div>
    ),
  },
  { header: t('common.rider'), wideOnly: true, cell: ({ riderName }) => riderName },
  { header: t('common.driver'), cell: ({ driverName }) => orErased(driverName) },
  {
    header: t('feedback.followUp'),
    isActions: true,
    cell: (rating) => <Handled rating={rating} />,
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

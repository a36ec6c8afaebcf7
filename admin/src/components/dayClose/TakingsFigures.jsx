import { formatMoney } from '@tyari/common/format.js';
import { CircleAlert, CreditCard, Undo2, Wallet } from 'lucide-react';
import { Link } from 'react-router-dom';
import { counted, formatBalance } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Figures } from '../common/Figures.jsx';
import { Notice } from '../common/Notice.jsx';

function Unfinished({ to, children }) {
  return (
    <Notice
      tone="warning"
      actions={
        <Button small as={Link} to={to}>
          Show
        </Button>
      }
    >
      {children}
    </Notice>
  );
}

export function TakingsFigures({ totals }) {
  const { net, charged, charges, refunded, refunds, unpaid, unpaidRides } = totals;

  return (
    <>
      <Figures
        figures={[
          {
            label: 'Net takings',
            value: formatBalance(net),
            note: 'charged less refunded',
            icon: Wallet,
            tone: 'success',
          },
          {
            label: 'Charged',
            value: formatMoney(charged),
            note: counted(charges, 'card payment'),
            icon: CreditCard,
            tone: 'primary',
          },
          {
            label: 'Refunded',
            value: formatMoney(refunded),
            note: counted(refunds, 'refund'),
            icon: Undo2,
            tone: 'neutral',
          },
          {
            label: 'Unpaid',
            value: formatMoney(unpaid),
            note: counted(unpaidRides, 'ride'),
            icon: CircleAlert,
            tone: 'warning',
          },
        ]}
      />
      {totals.unresolved > 0 && (
        <Unfinished to="/">
          Still to settle or refund: {counted(totals.unresolved, 'charge')} on a cancelled ride.
        </Unfinished>
      )}
      {totals.awaitingPayment > 0 && (
        <Unfinished to="/rides?status=awaiting_payment">
          Not counted yet: {counted(totals.awaitingPayment, 'ride')} awaiting payment.
        </Unfinished>
      )}
    </>
  );
}

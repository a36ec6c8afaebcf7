import { CircleAlert, CreditCard, Undo2, Wallet } from 'lucide-react';
import { Link } from 'react-router-dom';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { formatMoney } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Figures } from '../common/Figures.jsx';
import { Notice } from '../common/Notice.jsx';

function Unfinished({ to, children }) {
  return (
    <Notice
      tone="warning"
      actions={
        to && (
          <Button small as={Link} to={to}>
            {t('common.show')}
          </Button>
        )
      }
    >
      {children}
    </Notice>
  );
}

export function TakingsFigures({ totals, lastDay }) {
  const { net, charged, charges, refunded, refunds, unpaid, unpaidRides } = totals;
  const waivedNote =
    totals.waivedRides > 0 && t('dayClose.alsoWaived', { amount: formatMoney(totals.waived) });
  const livePage = useMay('dispatch') && '/';

  return (
    <>
      <Figures
        figures={[
          {
            label: t('dayClose.net'),
            value: formatMoney(net),
            note: t('dayClose.netNote'),
            icon: Wallet,
            tone: 'success',
          },
          {
            label: t('dayClose.charged'),
            value: formatMoney(charged),
            note: t('dayClose.charges', { count: charges }),
            icon: CreditCard,
            tone: 'primary',
          },
          {
            label: t('payment.state.refunded'),
            value: formatMoney(refunded),
            note: t('dayClose.refunds', { count: refunds }),
            icon: Undo2,
            tone: 'neutral',
          },
          {
            label: t('payment.kind.unpaid'),
            value: formatMoney(unpaid),
            note: [t('dayClose.rides', { count: unpaidRides }), waivedNote]
              .filter(Boolean)
              .join(' · '),
            icon: CircleAlert,
            tone: unpaidRides > 0 ? 'warning' : 'neutral',
          },
        ]}
      />
      {totals.unresolved > 0 && (
        <Unfinished to={livePage}>
          {t('dayClose.unresolved', { count: totals.unresolved })}
        </Unfinished>
      )}
      {totals.openRides > 0 && (
        <Unfinished to={`/rides?status=open&to=${lastDay}`}>
          {t('dayClose.open', { count: totals.openRides })}
        </Unfinished>
      )}
    </>
  );
}

import { Ban, Smartphone, UserRoundCheck, UserRoundX } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { useMay } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { blockForm, closeAccountForm, numberForm } from './riderForms.js';

export function RiderActions({ rider }) {
  const openForm = useFormModal();
  const mayClose = useMay('manage') && !rider.closedAt;
  const mayMove = !rider.isGuest && (!rider.closedAt || rider.numberLostAt);
  const toggle = rider.blockedAt ? 'unblock' : 'block';

  return (
    <>
      {mayMove && (
        <Button icon={Smartphone} onClick={() => openForm(numberForm(rider))}>
          {t('riders.number.action')}
        </Button>
      )}
      <Button
        icon={rider.blockedAt ? UserRoundCheck : Ban}
        onClick={() => openForm(blockForm(rider, toggle))}
      >
        {t(`riders.${toggle}.action`)}
      </Button>
      {mayClose && (
        <Button icon={UserRoundX} onClick={() => openForm(closeAccountForm(rider))}>
          {t('riders.close.action')}
        </Button>
      )}
    </>
  );
}

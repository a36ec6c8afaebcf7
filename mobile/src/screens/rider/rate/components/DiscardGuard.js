import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';

/** Asks before going back loses what the rider has typed. */
export function DiscardGuard({ active }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <ActionDialog
        title={t('rider.rate.discardTitle')}
        confirmLabel={t('rider.rate.discard')}
        dismissLabel={t('rider.rate.keepWriting')}
        destructive
        action={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

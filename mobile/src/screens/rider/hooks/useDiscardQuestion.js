import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../components/ActionDialog.js';

/**
 * Asks before going back loses what is `unsaved`. The screen renders `question`, and takes any other
 * way out through `askThen`.
 */
export function useDiscardQuestion(unsaved, title) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState(null);

  const askThen = (leave) => (unsaved ? setWayOut({ leave }) : leave());
  usePreventRemove(unsaved, ({ data }) => askThen(() => navigation.dispatch(data.action)));

  const question = wayOut && (
    <ActionDialog
      title={title}
      confirmLabel={t('rider.discard')}
      dismissLabel={t('rider.keepWriting')}
      destructive
      action={wayOut.leave}
      onClose={() => setWayOut(null)}
    />
  );
  return { question, askThen };
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState, LoadingState } from '../../../components/States.js';
import { selectStorageFailed } from '../../../store/driverSlice.js';
import { CallDispatchButton } from './CallDispatchButton.js';

/** Shown until the rides and the outbox saved on this phone have been read. */
export function OpeningState() {
  const { t } = useTranslation();
  if (!useSelector(selectStorageFailed)) return <LoadingState />;
  return (
    <EmptyState
      icon="sd-card-alert"
      tone="danger"
      title={t('driver.outbox.unreadableTitle')}
      message={t('driver.outbox.unreadableMessage')}
    >
      <CallDispatchButton />
    </EmptyState>
  );
}

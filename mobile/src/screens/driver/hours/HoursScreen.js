import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ShowOlder } from '../../../components/ShowOlder.js';
import { EmptyState, QueryState, RefreshError } from '../../../components/States.js';
import { Text } from '../../../components/Text.js';
import { useServices } from '../../../hooks/useServices.js';
import { shiftsQuery } from '../../../services/driver/queries.js';
import { DriverScreen } from '../components/DriverScreen.js';
import { WorkedShiftCard } from './components/WorkedShiftCard.js';

export function HoursScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...shiftsQuery(useServices()), subscribed: useIsFocused() });
  return (
    <DriverScreen inTabs title={t('hours.title')}>
      <RefreshError query={query} />
      {query.data ? <Shifts query={query} /> : <QueryState query={query} />}
    </DriverScreen>
  );
}

function Shifts({ query }) {
  const { t } = useTranslation();
  if (query.data.length === 0) {
    return (
      <EmptyState icon="schedule" title={t('hours.emptyTitle')} message={t('hours.emptyMessage')} />
    );
  }
  return (
    <>
      <Text variant="small" color="textMuted">
        {t('hours.explanation')}
      </Text>
      {query.data.map((shift) => (
        <WorkedShiftCard key={shift.id} shift={shift} />
      ))}
      {query.hasNextPage && (
        <ShowOlder
          label={t('hours.older')}
          loading={query.isFetchingNextPage}
          error={query.isFetchNextPageError && query.error}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

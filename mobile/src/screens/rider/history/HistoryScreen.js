import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../../components/Button.js';
import { Stack } from '../../../components/Layout.js';
import { Notice } from '../../../components/Notice.js';
import { Screen } from '../../../components/Screen.js';
import { ShowOlder } from '../../../components/ShowOlder.js';
import { EmptyState, QueryState } from '../../../components/States.js';
import { ReservationList } from '../reservations/ReservationList.js';
import { useReservations } from '../hooks/useReservations.js';
import { RideCard } from './components/RideCard.js';
import { useStyles } from './HistoryScreen.styles.js';
import { useHistory } from './hooks/useHistory.js';

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, rides, older, loadOlder, refreshing, refreshFailed, refresh } = useHistory();
  const reservations = useReservations();

  return (
    <Screen title={t('rider.history.title')} onBack={navigation.goBack} scroll={false}>
      {rides && refreshFailed && (
        <Stack style={styles.outdated}>
          <Notice
            tone="danger"
            title={t('rider.history.refreshFailed')}
            message={t('rider.history.mayBeOld')}
          >
            <Button
              label={t('app.tryAgain')}
              variant="dangerSoft"
              size="small"
              icon="refresh"
              loading={query.isFetching}
              style={styles.retry}
              onPress={query.refetch}
            />
          </Notice>
        </Stack>
      )}
      <FlatList
        data={rides}
        renderItem={({ item }) => <RideCard ride={item} />}
        contentContainerStyle={styles.list}
        refreshing={refreshing}
        onRefresh={refresh}
        onEndReached={loadOlder}
        ListHeaderComponent={
          reservations.length > 0 && <ReservationList reservations={reservations} />
        }
        ListFooterComponent={
          older && (
            <ShowOlder
              label={t('rider.history.older')}
              loading={older.isPending}
              error={older.error}
              onPress={older.mutate}
            />
          )
        }
        ListEmptyComponent={
          rides ? (
            <EmptyState
              icon="receipt-long"
              title={t('rider.history.noneTitle')}
              message={t('rider.history.noneMessage')}
            >
              <Button label={t('rider.history.book')} onPress={() => navigation.popToTop()} />
            </EmptyState>
          ) : (
            <QueryState query={query} />
          )
        }
      />
    </Screen>
  );
}

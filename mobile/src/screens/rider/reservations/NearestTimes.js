import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Row, Stack } from '../../../components/Layout.js';
import { Notice } from '../../../components/Notice.js';
import { useStyles } from './reservations.styles.js';
import { useWhen } from '../hooks/useWhen.js';

/** What to offer when the server cannot promise the time that was asked for. */
export function NearestTimes({ times, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { when } = useWhen();
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        title={t('errors.time_unavailable')}
        message={t(times.length > 0 ? 'reservations.nearest' : 'reservations.noneNear')}
      />
      <Row gap="sm" style={styles.buttons}>
        {times.map((time) => (
          <Button
            key={time}
            label={when(time)}
            variant="secondary"
            size="small"
            style={styles.button}
            onPress={() => onChoose(time)}
          />
        ))}
      </Row>
    </Stack>
  );
}

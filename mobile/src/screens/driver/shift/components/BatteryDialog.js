import { LOW_BATTERY_PERCENT } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Dialog, useDialogAction } from '../../../../components/Dialog.js';
import { Row } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { Spinner } from '../../../../components/States.js';
import { useStyles } from '../ShiftScreen.styles.js';

const LEVELS = [100, 90, 80, 70, 60, 50, 40, 30, 20, 10];

/** One tap runs `action(percent)`. With `skippable`, it can also run with no level. */
export function BatteryDialog({ action, skippable, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mutate, isPending, error } = useDialogAction(action, onClose);

  return (
    <Dialog
      title={t('driver.battery.question')}
      message={t('driver.battery.hint')}
      onDismiss={onClose}
      actions={
        <Row spread>
          <Button label={t('app.cancel')} variant="text" disabled={isPending} onPress={onClose} />
          {isPending && <Spinner />}
          {skippable && !isPending && (
            <Button label={t('driver.battery.skip')} variant="text" onPress={() => mutate()} />
          )}
        </Row>
      }
    >
      <InlineError error={error} />
      <Row gap="sm" style={styles.levels}>
        {LEVELS.map((percent) => (
          <Button
            key={percent}
            label={`${percent}%`}
            variant={percent <= LOW_BATTERY_PERCENT ? 'dangerSoft' : 'secondary'}
            style={percent === 100 ? styles.fullLevel : styles.level}
            disabled={isPending}
            onPress={() => mutate(percent)}
          />
        ))}
      </Row>
    </Dialog>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { Row } from '../../../../components/Layout.js';
import { InlineError } from '../../../../components/Notice.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { usePauseError } from '../../hooks/usePauseError.js';
import { PAUSE_ICONS } from '../../pauses.js';
import { useStyles } from '../ShiftScreen.styles.js';
import { BatteryDialog } from './BatteryDialog.js';

export function PauseButtons({ pause }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { update } = useServices().driver.shift;
  const change = useMutation({ mutationFn: update });
  const { mutate, isPending, variables } = change;
  const error = usePauseError(change);
  const [askingBattery, setAskingBattery] = useState(false);
  const charging = pause === 'charging';

  return (
    <>
      {pause ? (
        <Button
          size="huge"
          label={t(charging ? 'driver.shift.charged' : 'driver.shift.back')}
          disabled={!online}
          loading={isPending}
          onPress={() => (charging ? setAskingBattery(true) : mutate({ pause: null }))}
        />
      ) : (
        <Row gap="sm" spread>
          {Object.entries(PAUSE_ICONS).map(([kind, icon]) => (
            <Button
              key={kind}
              variant="secondary"
              icon={icon}
              label={t(`driver.shift.pause.${kind}`)}
              style={styles.half}
              disabled={!online}
              loading={isPending && variables.pause === kind}
              onPress={() => mutate({ pause: kind })}
            />
          ))}
        </Row>
      )}
      <InlineError error={error} />
      {askingBattery && (
        <BatteryDialog
          skippable
          action={(batteryPercent) => update({ pause: null, batteryPercent })}
          onClose={() => setAskingBattery(false)}
        />
      )}
    </>
  );
}

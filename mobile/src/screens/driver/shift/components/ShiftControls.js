import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { InlineError } from '../../../../components/Notice.js';
import { useOnline } from '../../../../hooks/useOnline.js';
import { useServices } from '../../../../hooks/useServices.js';
import { usePermissions } from '../../hooks/usePermissions.js';
import { PauseButtons } from './PauseButtons.js';
import { ShiftToggle } from './ShiftToggle.js';

export function ShiftControls({ shift, availability }) {
  const { t } = useTranslation();
  const { cancelQueuedEnd } = useServices().driver.shift;

  if (availability === 'otherPhone') return <UseThisPhone />;
  if (availability === 'ending') {
    return (
      <Button label={t('driver.shift.keepWorking')} variant="secondary" onPress={cancelQueuedEnd} />
    );
  }
  return (
    <>
      {shift.onShift && <PauseButtons pause={shift.pause} />}
      <ShiftToggle shift={shift} />
    </>
  );
}

function UseThisPhone() {
  const { t } = useTranslation();
  const online = useOnline();
  const { locationMissing } = usePermissions();
  const { mutate, isPending, error } = useMutation({
    mutationFn: useServices().driver.shift.start,
  });
  return (
    <>
      <Button
        size="huge"
        label={t('driver.shift.useThisPhone')}
        disabled={!online || locationMissing}
        loading={isPending}
        onPress={() => mutate()}
      />
      <InlineError error={error} />
    </>
  );
}

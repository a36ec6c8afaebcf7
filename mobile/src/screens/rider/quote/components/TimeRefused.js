import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { InlineError } from '../../../../components/Notice.js';
import { NearestTimes } from '../../reservations/NearestTimes.js';

/** Takes the place of Confirm when the chosen time cannot be reserved. */
export function TimeRefused({ error, onChoose, onPickAgain }) {
  const { t } = useTranslation();
  const { nearestTimes } = error.details;
  return (
    <>
      {nearestTimes ? (
        <NearestTimes times={nearestTimes} onChoose={onChoose} />
      ) : (
        <InlineError error={error} />
      )}
      <Button
        label={t('reservations.changeTime')}
        variant="text"
        size="small"
        onPress={onPickAgain}
      />
    </>
  );
}

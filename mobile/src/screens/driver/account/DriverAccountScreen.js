import { ERASED_WITHIN_DAYS } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { DeleteAccountRow } from '../../../components/account/DeleteAccountRow.js';
import { LanguageRow } from '../../../components/account/LanguageRow.js';
import { PrivacyRow } from '../../../components/account/PrivacyLink.js';
import { ProfileCard } from '../../../components/account/ProfileCard.js';
import { SignOutRow } from '../../../components/account/SignOutRow.js';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { selectOutbox } from '../../../store/driverSlice.js';
import { DriverScreen } from '../components/DriverScreen.js';
import { useShift } from '../hooks/useShift.js';

export function DriverAccountScreen() {
  const { t } = useTranslation();
  const shift = useShift().data;
  const hasUnsent = useSelector(selectOutbox).length > 0;
  const blockedBy =
    (hasUnsent && t('driver.outbox.sendFirst')) || (shift?.onShift && t('errors.end_shift_first'));

  return (
    <DriverScreen inTabs title={t('account.title')}>
      {shift && <ProfileCard name={shift.fullName} photoUrl={shift.photoUrl} />}
      <Card flush>
        <LanguageRow />
        <Divider />
        <PrivacyRow />
        <Divider />
        <SignOutRow blockedBy={blockedBy} />
        <Divider />
        <DeleteAccountRow
          blockedBy={blockedBy}
          message={t('driver.account.deletion', { days: ERASED_WITHIN_DAYS })}
        />
      </Card>
      <Text variant="small" color="textMuted" centred>
        {t('driver.account.managed')}
      </Text>
    </DriverScreen>
  );
}

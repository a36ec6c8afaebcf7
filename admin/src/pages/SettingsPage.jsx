import { Plus } from 'lucide-react';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Loaded } from '../components/common/Loaded.jsx';
import { Page } from '../components/common/Page.jsx';
import { AccountTable } from '../components/settings/AccountTable.jsx';
import { DetailCards } from '../components/settings/DetailCards.jsx';
import { PickupTimes } from '../components/settings/PickupTimes.jsx';
import { newAccountForm } from '../components/settings/settingsForms.js';
import { useFormModal } from '../context/FormModalContext.jsx';
import { useSettingsData } from '../hooks/useSettingsData.js';
import { t } from '../services/i18n.js';

export default function SettingsPage() {
  const { settingsQuery, pickupTimesQuery, accounts } = useSettingsData();
  const openForm = useFormModal();

  return (
    <Page title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <Loaded query={settingsQuery}>{({ settings }) => <DetailCards settings={settings} />}</Loaded>
      <Card title={t('settings.pickups.title')} subtitle={t('settings.pickups.subtitle')}>
        <Loaded query={pickupTimesQuery}>{(report) => <PickupTimes report={report} />}</Loaded>
      </Card>
      <Card
        flush
        title={t('accounts.title')}
        subtitle={t('accounts.subtitle')}
        action={
          <Button small icon={Plus} onClick={() => openForm(newAccountForm())}>
            {t('accounts.add.action')}
          </Button>
        }
      >
        <AccountTable list={accounts} />
      </Card>
    </Page>
  );
}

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

export default function SettingsPage() {
  const { settingsQuery, pickupTimesQuery, accounts } = useSettingsData();
  const openForm = useFormModal();

  return (
    <Page title="Settings" subtitle="Changes reach the app at once.">
      <Loaded query={settingsQuery}>{({ settings }) => <DetailCards settings={settings} />}</Loaded>
      <Card
        title="Pickup times"
        subtitle="The median wait that the app promised, against the wait that riders had, over the last week."
      >
        <Loaded query={pickupTimesQuery}>{(report) => <PickupTimes report={report} />}</Loaded>
      </Card>
      <Card
        flush
        title="Ops accounts"
        subtitle="The people who can sign in here."
        action={
          <Button small icon={Plus} onClick={() => openForm(newAccountForm())}>
            Add account
          </Button>
        }
      >
        <AccountTable list={accounts} />
      </Card>
    </Page>
  );
}

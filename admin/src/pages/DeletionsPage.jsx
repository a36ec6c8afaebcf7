import { RECORD_HELD_DAYS } from '@tyari/common/limits.js';
import { Card } from '../components/common/Card.jsx';
import { Page } from '../components/common/Page.jsx';
import { DeletionTable } from '../components/deletions/DeletionTable.jsx';
import { useDeletionsData } from '../hooks/useDeletionsData.js';
import { t } from '../services/i18n.js';

export default function DeletionsPage() {
  const list = useDeletionsData();

  return (
    <Page title={t('deletions.title')} subtitle={t('deletions.subtitle')}>
      <Card
        flush
        title={t('deletions.waiting')}
        subtitle={t('deletions.when', { days: RECORD_HELD_DAYS })}
      >
        <DeletionTable list={list} />
      </Card>
    </Page>
  );
}

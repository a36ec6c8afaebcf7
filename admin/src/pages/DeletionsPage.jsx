import { ERASED_WITHIN_DAYS } from '@tyari/common/limits.js';
import { Card } from '../components/common/Card.jsx';
import { Page } from '../components/common/Page.jsx';
import { DeletionTable } from '../components/deletions/DeletionTable.jsx';
import { useDeletionsData } from '../hooks/useDeletionsData.js';

export default function DeletionsPage() {
  const list = useDeletionsData();

  return (
    <Page title="Deletions" subtitle="People who asked for their data to be erased.">
      <Card
        flush
        title="Waiting requests"
        subtitle={`A rider is erased within a day. A driver is erased when you release the record, and within ${ERASED_WITHIN_DAYS} days in any case.`}
      >
        <DeletionTable list={list} />
      </Card>
    </Page>
  );
}

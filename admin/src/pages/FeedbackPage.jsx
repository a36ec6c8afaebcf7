import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { FeedbackTable } from '../components/feedback/FeedbackTable.jsx';
import { useFeedbackData } from '../hooks/useFeedbackData.js';

export default function FeedbackPage() {
  const { filters, list } = useFeedbackData();

  return (
    <Page title="Feedback" subtitle="What riders said, newest first. Drivers never see it.">
      <Card flush>
        <Filters filters={filters} />
        <FeedbackTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}

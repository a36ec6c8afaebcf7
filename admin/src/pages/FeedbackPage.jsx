import { Card } from '../components/common/Card.jsx';
import { Filters } from '../components/common/Filters.jsx';
import { Page } from '../components/common/Page.jsx';
import { FeedbackTable } from '../components/feedback/FeedbackTable.jsx';
import { useFeedbackData } from '../hooks/useFeedbackData.js';
import { t } from '../services/i18n.js';

export default function FeedbackPage() {
  const { filters, list } = useFeedbackData();

  return (
    <Page title={t('feedback.title')} subtitle={t('feedback.subtitle')}>
      <Card flush>
        <Filters filters={filters} />
        <FeedbackTable list={list} filters={filters} />
      </Card>
    </Page>
  );
}

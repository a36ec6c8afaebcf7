import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Card } from '../common/Card.jsx';
import { handleFeedbackForm } from '../feedback/feedbackForms.js';
import { FollowUp } from '../feedback/FollowUp.jsx';
import { Rating } from '../feedback/Rating.jsx';

export function FeedbackCard({ rating }) {
  const openForm = useFormModal();
  const handle = () => openForm(handleFeedbackForm(rating.rideId));

  return (
    <Card title={t('feedback.title')} action={<FollowUp rating={rating} onHandle={handle} />}>
      <Rating rating={rating} />
    </Card>
  );
}

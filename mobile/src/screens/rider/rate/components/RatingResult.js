import { lettersAndDigits } from '@tyari/common/text.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice.js';
import { EmptyState } from '../../../../components/States.js';
import { CallDispatchCard } from '../../components/CallDispatchCard.js';
import { RatingCard } from '../../components/RatingCard.js';

// The server tidies a text's spacing, so only its words are compared.
const wordsOf = ({ feedback }) => lettersAndDigits(feedback ?? '');

/** `held` is the server's rating. After a lost reply it can be another than the one `entered` since. */
export function RatingResult({ held, entered }) {
  const { t } = useTranslation();
  const hasText =
    Boolean(entered.feedback && held.feedback) && wordsOf(held).includes(wordsOf(entered));
  if (held.stars === entered.stars && (hasText || wordsOf(held) === wordsOf(entered))) {
    return (
      <EmptyState
        icon="favorite"
        tone="success"
        title={t('rider.rate.thanksTitle')}
        message={t('rider.rate.thanksMessage')}
      />
    );
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t('errors.already_rated')}
        message={t(hasText ? 'rider.rate.textAdded' : 'rider.rate.earlierStands')}
      />
      <RatingCard title={t('rider.rate.yours')} rating={held} />
      {!hasText && Boolean(entered.stars || entered.feedback) && (
        <RatingCard tone="warning" title={t('rider.rate.notSent')} rating={entered} />
      )}
      <CallDispatchCard />
    </>
  );
}

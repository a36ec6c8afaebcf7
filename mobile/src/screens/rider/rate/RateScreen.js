import { useMutation, useQuery } from '@tanstack/react-query';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Field } from '../../../components/Field.js';
import { Row, Stack } from '../../../components/Layout.js';
import { InlineError } from '../../../components/Notice.js';
import { Screen } from '../../../components/Screen.js';
import { useServices } from '../../../hooks/useServices.js';
import { useDiscardQuestion } from '../hooks/useDiscardQuestion.js';
import { RatingResult } from './components/RatingResult.js';
import { StarCard } from './components/StarCard.js';

export function RateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const { rideId, driver } = route.params;
  const [stars, setStars] = useState(0);
  const [typed, setTyped] = useState('');
  const feedback = typed.trim() || undefined;
  const rating = useMutation({ mutationFn: () => rider.rides.rate(rideId, { stars, feedback }) });
  const held = useQuery(rider.rides.rideQuery(rideId)).data?.rating;
  // A rating whose reply was lost can turn up while the rider is typing, and must leave the form be.
  const isAnswered = rating.isSuccess && Boolean(held);
  const { question, askThen } = useDiscardQuestion(
    Boolean(feedback) && !isAnswered,
    t('rider.rate.discardTitle'),
  );

  const leave = () =>
    rider.followed.get()?.id === rideId ? rider.rides.finish() : navigation.goBack();

  if (isAnswered) {
    return (
      <Screen
        title={t('rider.rate.title')}
        footer={<Button label={t('app.done')} onPress={leave} />}
      >
        <RatingResult held={held} entered={{ stars, feedback }} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('rider.rate.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError error={rating.error} />
          <Row gap="sm">
            <Stack grow>
              <Button
                label={t('rider.rate.skip')}
                variant="text"
                disabled={rating.isPending}
                onPress={() => askThen(leave)}
              />
            </Stack>
            <Stack grow>
              <Button
                label={t('rider.rate.submit')}
                disabled={stars === 0}
                loading={rating.isPending}
                onPress={() => rating.mutate()}
              />
            </Stack>
          </Row>
        </>
      }
    >
      <StarCard driver={driver} stars={stars} onChange={setStars} />
      <Field
        label={t('rider.rate.feedback')}
        placeholder={t('rider.rate.feedbackHint')}
        hint={`${typed.length}/${MAX_LENGTH.feedback}`}
        multiline
        maxLength={MAX_LENGTH.feedback}
        value={typed}
        onChangeText={setTyped}
      />
      {question}
    </Screen>
  );
}

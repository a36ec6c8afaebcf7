import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Field } from '../../../components/Field.js';
import { Icon } from '../../../components/Icon.js';
import { ListRow } from '../../../components/ListRow.js';
import { InlineError, Notice } from '../../../components/Notice.js';
import { Screen } from '../../../components/Screen.js';
import { MapPreview } from '../components/MapPreview.js';
import { useDiscardQuestion } from '../hooks/useDiscardQuestion.js';
import { savingTitle } from '../hooks/useSavedPlaces.js';
import { useSpot } from '../hooks/useSpot.js';
import { placeIcon } from '../placeIcons.js';
import { useSavePlaceForm } from './hooks/useSavePlaceForm.js';

export function SavePlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { goal, place } = route.params;
  const { label, detail, outside } = useSpot(place);
  const { saving, ...form } = useSavePlaceForm(goal, place);
  const { question } = useDiscardQuestion(form.unsaved, t('rider.saved.discardTitle'));

  useEffect(() => {
    if (saving.isSuccess) navigation.popTo(goal.returnTo);
  }, [saving.isSuccess, navigation, goal.returnTo]);

  return (
    <Screen
      title={savingTitle(goal, t)}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError error={form.error} />
          <Button
            label={t('app.save')}
            disabled={!form.canSave}
            loading={saving.isPending}
            onPress={saving.mutate}
          />
        </>
      }
    >
      {form.isNamed && (
        <Field
          label={t('rider.saved.name')}
          placeholder={t('rider.saved.nameExample')}
          autoFocus={!goal.editing}
          maxLength={MAX_LENGTH.savedPlaceName}
          error={form.nameError}
          value={form.typed}
          onChangeText={form.type}
        />
      )}
      {outside && (
        <Notice
          tone="warning"
          title={t('errors.outside_service_area')}
          message={t('rider.saved.outside')}
        />
      )}
      <Card flush>
        <MapPreview dropoff={place} />
        <ListRow
          icon={placeIcon(goal.kind)}
          title={label}
          detail={detail}
          aria-label={t('rider.saved.changePlace', { label })}
          right={<Icon name="edit" size={20} />}
          onPress={() => navigation.push('Search', { goal })}
        />
      </Card>
      {question}
    </Screen>
  );
}

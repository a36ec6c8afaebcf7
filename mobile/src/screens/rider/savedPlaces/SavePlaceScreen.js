import { useMutation } from '@tanstack/react-query';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Field } from '../../../components/Field.js';
import { ListRow } from '../../../components/ListRow.js';
import { InlineError } from '../../../components/Notice.js';
import { Screen } from '../../../components/Screen.js';
import { useServices } from '../../../hooks/useServices.js';
import { MapPreview } from '../components/MapPreview.js';
import { useSpot } from '../hooks/useSpot.js';
import { placeIcon } from '../placeIcons.js';

export function SavePlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const {
    goal: { kind, returnTo },
    place,
  } = route.params;
  const spot = useSpot(place);
  const [typed, setTyped] = useState('');
  const name = kind === 'other' ? typed.trim() : undefined;
  const { mutate, isPending, error } = useMutation({ mutationFn: rider.places.save });
  const save = () => mutate({ kind, name, place }, { onSuccess: () => navigation.popTo(returnTo) });

  return (
    <Screen
      title={t(`rider.saved.add.${kind}`)}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError error={error} />
          <Button label={t('app.save')} disabled={name === ''} loading={isPending} onPress={save} />
        </>
      }
    >
      {kind === 'other' && (
        <Field
          label={t('rider.saved.name')}
          placeholder={t('rider.saved.nameExample')}
          autoFocus
          maxLength={MAX_LENGTH.savedPlaceName}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <Card flush>
        <MapPreview dropoff={place} />
        <ListRow icon={placeIcon(kind)} title={spot.label} detail={spot.detail} />
      </Card>
    </Screen>
  );
}

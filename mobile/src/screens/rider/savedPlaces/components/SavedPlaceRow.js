import { placeLine } from '@tyari/common/places.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Icon } from '../../../../components/Icon.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ListRow } from '../../../../components/ListRow.js';
import { useServices } from '../../../../hooks/useServices.js';
import { useSpot } from '../../hooks/useSpot.js';
import { placeIcon } from '../../placeIcons.js';

export function SavedPlaceRow({ id, kind, title, place, onEdit }) {
  const { t } = useTranslation();
  const { rider } = useServices();
  const [removing, setRemoving] = useState(false);
  const warning = useSpot(place).outside && t('errors.outside_service_area');
  return (
    <>
      <ListRow
        icon={placeIcon(kind)}
        title={title}
        detail={[warning, placeLine(place)].filter(Boolean).join(' · ')}
        right={<Icon name="edit" size={20} />}
        onPress={onEdit}
        action={
          <IconButton
            icon="delete-outline"
            color="textMuted"
            label={t('rider.saved.removeNamed', { title })}
            onPress={() => setRemoving(true)}
          />
        }
      />
      {removing && (
        <ActionDialog
          title={t('rider.saved.removeQuestion', { title })}
          message={placeLine(place)}
          confirmLabel={t('rider.saved.remove')}
          destructive
          action={() => rider.places.remove(id)}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../../components/ActionDialog.js';
import { Icon } from '../../../../components/Icon.js';
import { Row } from '../../../../components/Layout.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useServices } from '../../../../hooks/useServices.js';
import { PickupNoteField } from '../../components/PickupNoteField.js';
import { useStyles } from '../RideScreen.styles.js';

/** The note as the driver has it. Tapping it opens it for correction. */
export function PickupNote({ ride: { id, pickupNote }, draft, setDraft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rider } = useServices();
  return (
    <>
      <Touchable
        aria-label={pickupNote ? t('rider.note.edit', { note: pickupNote }) : undefined}
        borderless
        style={styles.note}
        onPress={() => setDraft(pickupNote ?? '')}
      >
        <Row gap="sm">
          <Icon name="edit-note" color="primary" size={20} />
          <Text
            variant={pickupNote ? 'small' : 'smallStrong'}
            color={pickupNote ? 'text' : 'primary'}
            shrinks
          >
            {pickupNote ?? t('rider.note.add')}
          </Text>
        </Row>
      </Touchable>
      {draft !== null && (
        <ActionDialog
          title={t('rider.note.title')}
          message={t('rider.note.message')}
          confirmLabel={t('app.save')}
          action={() => rider.rides.editPickupNote(id, draft)}
          onClose={() => setDraft(null)}
        >
          <PickupNoteField value={draft} onChangeText={setDraft} />
        </ActionDialog>
      )}
    </>
  );
}

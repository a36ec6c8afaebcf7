import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field.js';

export function PickupNoteField({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('rider.note.title')}
      labelHidden
      autoFocus
      multiline
      placeholder={t('rider.note.example')}
      hint={`${value.length}/${MAX_LENGTH.pickupNote}`}
      maxLength={MAX_LENGTH.pickupNote}
      value={value}
      onChangeText={onChangeText}
    />
  );
}

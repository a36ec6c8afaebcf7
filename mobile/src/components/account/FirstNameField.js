import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Field } from '../Field.js';

export function FirstNameField(props) {
  const { t } = useTranslation();
  return (
    <Field
      label={t('account.firstName')}
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      maxLength={MAX_LENGTH.firstName}
      {...props}
    />
  );
}

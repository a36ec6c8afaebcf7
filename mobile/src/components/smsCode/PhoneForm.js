import { MAX_LENGTH } from '@tyari/common/limits.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
import { Field } from '../Field.js';

/** A number and Send code. `form` comes from `usePhoneForm`, and the rest goes to the field. */
export function PhoneForm({ form, ...field }) {
  const { t } = useTranslation();
  return (
    <>
      <Field
        error={form.error}
        inputMode="tel"
        autoComplete="tel"
        maxLength={MAX_LENGTH.phone}
        value={form.typed}
        onChangeText={form.type}
        onSubmitEditing={form.submit}
        {...field}
      />
      <Button label={t('auth.phone.send')} loading={form.sending} onPress={form.submit} />
      {form.enterCodeAnyway && (
        <Button
          label={t('auth.phone.haveCode')}
          variant="secondary"
          onPress={form.enterCodeAnyway}
        />
      )}
    </>
  );
}

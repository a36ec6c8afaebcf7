import { LANGUAGES } from '@tyari/common/i18n.js';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button.js';
import { useServices } from '../../../../hooks/useServices.js';

export function OtherLanguageButton() {
  const { t, i18n } = useTranslation();
  const { account } = useServices();
  const other = LANGUAGES.find((language) => language !== i18n.language);
  return (
    <Button
      label={t(`account.language.${other}`)}
      icon="language"
      variant="text"
      size="small"
      onPress={() => account.chooseLanguage(other)}
    />
  );
}

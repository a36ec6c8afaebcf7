import { LANGUAGES } from '@tyari/common/i18n.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { selectChosenLanguage } from '../../store/deviceSlice.js';
import { Button } from '../Button.js';
import { Choice } from '../Choice.js';
import { Dialog } from '../Dialog.js';
import { DialogRow } from '../DialogRow.js';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  return (
    <DialogRow
      icon="language"
      title={t('account.language.title')}
      detail={t(`account.language.${i18n.language}`)}
      dialog={LanguageDialog}
    />
  );
}

function LanguageDialog({ onClose }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const chosen = useSelector(selectChosenLanguage);
  return (
    <Dialog
      title={t('account.language.title')}
      message={t('account.language.message')}
      onDismiss={onClose}
      actions={<Button label={t('app.done')} onPress={onClose} />}
    >
      <View role="radiogroup">
        {[null, ...LANGUAGES].map((language) => (
          <Choice
            key={language}
            role="radio"
            checked={language === chosen}
            label={t(`account.language.${language ?? 'phone'}`)}
            onPress={() => account.chooseLanguage(language)}
          />
        ))}
      </View>
    </Dialog>
  );
}

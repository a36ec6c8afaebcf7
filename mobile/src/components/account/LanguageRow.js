import { LANGUAGES } from '@tyari/common/i18n.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { selectChosenLanguage } from '../../store/deviceSlice.js';
import { spacing } from '../../styles/theme/spacing.js';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { DialogRow } from './DialogRow.js';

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
      <View role="radiogroup" style={{ marginHorizontal: -spacing.lg }}>
        {[null, ...LANGUAGES].map((language) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === chosen}
            title={t(`account.language.${language ?? 'phone'}`)}
            right={
              language === chosen ? (
                <Icon name="radio-button-checked" color="primary" />
              ) : (
                <Icon name="radio-button-unchecked" />
              )
            }
            onPress={() => account.chooseLanguage(language)}
          />
        ))}
      </View>
    </Dialog>
  );
}

import { Languages } from 'lucide-react';
import { chooseLanguage, language } from '../../services/language.js';
import { Button } from '../common/Button.jsx';

// It is named in its own language, for whoever cannot read the present one.
const OTHER =
  language === 'nl' ? { code: 'en', name: 'English' } : { code: 'nl', name: 'Nederlands' };

export function LanguageSwitch({ isIcon = false, className }) {
  return (
    <Button
      small={isIcon}
      variant="quiet"
      icon={Languages}
      label={OTHER.name}
      lang={OTHER.code}
      className={className}
      onClick={() => chooseLanguage(OTHER.code)}
    >
      {!isIcon && OTHER.name}
    </Button>
  );
}

import { Languages } from 'lucide-react';
import { chooseLanguage, language } from '../../services/language.js';
import { Button } from '../common/Button.jsx';

// It is named in its own language, for whoever cannot read the present one.
const OTHER =
  language === 'nl' ? { code: 'en', name: 'English' } : { code: 'nl', name: 'Nederlands' };

export function LanguageSwitch({ className }) {
  return (
    <Button
      variant="quiet"
      icon={Languages}
      lang={OTHER.code}
      className={className}
      onClick={() => chooseLanguage(OTHER.code)}
    >
      {OTHER.name}
    </Button>
  );
}

import { Download } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { language } from '../../services/language.js';
import { Button } from './Button.jsx';

export function WorkbookButton({ path, query }) {
  const href = `${path}?${new URLSearchParams({ ...query, language })}`;
  return (
    <Button as="a" href={href} download variant="primary" icon={Download}>
      {t('reports.download')}
    </Button>
  );
}

import { TriangleAlert } from 'lucide-react';
import { Blank } from '../components/common/Blank.jsx';
import { Button } from '../components/common/Button.jsx';
import { t } from '../services/i18n.js';

export default function CrashPage() {
  return (
    <div className="grid min-h-[75dvh] place-items-center">
      <Blank icon={TriangleAlert} title={t('layout.crash.title')} hint={t('layout.crash.hint')}>
        <Button variant="primary" onClick={() => window.location.reload()}>
          {t('layout.crash.reload')}
        </Button>
      </Blank>
    </div>
  );
}

import { Signpost } from 'lucide-react';
import { DeadEnd } from '../components/layout/DeadEnd.jsx';
import { t } from '../services/i18n.js';

export default function NotFoundPage() {
  return (
    <DeadEnd
      title={t('layout.notFound.title')}
      icon={Signpost}
      message={t('layout.notFound.message')}
      hint={t('layout.notFound.hint')}
    />
  );
}

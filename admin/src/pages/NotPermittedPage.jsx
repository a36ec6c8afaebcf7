import { Lock } from 'lucide-react';
import { Link, Navigate, useLocation } from 'react-router-dom';
import { Blank } from '../components/common/Blank.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Page } from '../components/common/Page.jsx';
import { useUser } from '../hooks/useMay.js';
import { t } from '../services/i18n.js';

export default function NotPermittedPage() {
  const { access } = useUser();
  // Whoever may not open Live keeps the books, and starts there.
  if (useLocation().pathname === '/') return access && <Navigate replace to="/day-close" />;

  return (
    <Page title={t('access.refused.title')}>
      <Card>
        <Blank
          icon={Lock}
          title={t('access.refused.message', { level: t(`access.level.${access}`) })}
          hint={t('access.refused.hint')}
        >
          <Button as={Link} to="/" variant="primary">
            {t('layout.notFound.home')}
          </Button>
        </Blank>
      </Card>
    </Page>
  );
}

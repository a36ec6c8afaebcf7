import { Signpost } from 'lucide-react';
import { Link } from 'react-router-dom';
import { Blank } from '../components/common/Blank.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Page } from '../components/common/Page.jsx';
import { t } from '../services/i18n.js';

export default function NotFoundPage() {
  return (
    <Page title={t('layout.notFound.title')}>
      <Card>
        <Blank
          icon={Signpost}
          title={t('layout.notFound.message')}
          hint={t('layout.notFound.hint')}
        >
          <Button as={Link} to="/" variant="primary">
            {t('layout.notFound.home')}
          </Button>
        </Blank>
      </Card>
    </Page>
  );
}

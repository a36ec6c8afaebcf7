import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { Blank } from '../common/Blank.jsx';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Page } from '../common/Page.jsx';

/** A page that has nothing to show, with the way back. */
export function DeadEnd({ title, icon, message, hint }) {
  return (
    <Page title={title}>
      <Card>
        <Blank icon={icon} title={message} hint={hint}>
          <Button as={Link} to="/" variant="primary">
            {t('layout.notFound.home')}
          </Button>
        </Blank>
      </Card>
    </Page>
  );
}

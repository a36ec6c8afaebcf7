import { Signpost } from 'lucide-react';
import { Link } from 'react-router-dom';
import { Blank } from '../components/common/Blank.jsx';
import { Button } from '../components/common/Button.jsx';
import { Card } from '../components/common/Card.jsx';
import { Page } from '../components/common/Page.jsx';

export default function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <Blank icon={Signpost} title="There is nothing at this address" hint="Check the link.">
          <Button as={Link} to="/" variant="primary">
            Go to Live
          </Button>
        </Blank>
      </Card>
    </Page>
  );
}

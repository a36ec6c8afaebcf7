import { Eraser } from 'lucide-react';
import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { DiscardQuestion } from '../common/DiscardQuestion.jsx';
import { Form } from '../common/Form.jsx';
import { AREA_FIELDS } from './areaForms.js';
import { holesOf } from './outlineParts.js';

export function DraftCard({ draft, onSave, onRedraw, onDiscard }) {
  const [isAsking, setIsAsking] = useState(false);
  const leaving = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload((event) => event.preventDefault());

  return (
    <Card
      title={draft.id ? t('areas.draft.edit') : t('areas.draft.new')}
      className="overflow-y-auto"
      action={
        <Button small icon={Eraser} onClick={onRedraw}>
          {t('areas.draft.redraw')}
        </Button>
      }
    >
      <div className="flex flex-col gap-4">
        {leaving.state === 'blocked' ? (
          <DiscardQuestion onKeep={leaving.reset} onDiscard={leaving.proceed} />
        ) : (
          isAsking && <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={onDiscard} />
        )}
        <ul className="list-disc pl-5 text-sm leading-6 text-text-muted">
          {!draft.polygon && <li>{t('areas.draft.howToDraw')}</li>}
          <li>{t('areas.draft.howToMove')}</li>
          <li>{t('areas.draft.howToAdd')}</li>
          <li>{t('areas.draft.howToRemove')}</li>
          {holesOf(draft.polygon).length > 0 && <li>{t('areas.draft.holes')}</li>}
        </ul>
        <Form
          fields={AREA_FIELDS}
          values={draft}
          submitLabel={t('areas.draft.save')}
          onSubmit={onSave}
          onCancel={() => setIsAsking(true)}
        />
      </div>
    </Card>
  );
}

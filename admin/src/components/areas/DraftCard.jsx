import { Eraser } from 'lucide-react';
import { useState } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { DiscardQuestion } from '../common/DiscardQuestion.jsx';
import { Form } from '../common/Form.jsx';
import { AREA_FIELDS } from './areaForms.js';

export function DraftCard({ draft, onSave, onRedraw, onDiscard }) {
  const [isAsking, setIsAsking] = useState(false);
  const leaving = useBlocker(true);
  useBeforeUnload((event) => event.preventDefault());

  return (
    <Card
      title={draft.id ? 'Edit the area' : 'A new area'}
      className="overflow-y-auto"
      action={
        <Button small icon={Eraser} onClick={onRedraw}>
          Draw again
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
          {!draft.polygon && <li>Click each corner on the map, and end on the first.</li>}
          <li>Drag a corner to move it.</li>
          <li>Drag a dot between two corners to add one.</li>
          <li>Right-click a corner to remove it.</li>
        </ul>
        <Form
          fields={AREA_FIELDS}
          values={draft}
          submitLabel="Save area"
          onSubmit={onSave}
          onCancel={() => setIsAsking(true)}
        />
      </div>
    </Card>
  );
}

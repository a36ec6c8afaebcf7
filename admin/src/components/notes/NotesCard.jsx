import { Plus } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { formatDateTime } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { TwoLines } from '../common/cells.jsx';
import { noteForm } from './noteForm.js';

const bylineOf = ({ authorName, createdAt, aboutFeedback, action = 'noted' }) =>
  [
    action !== 'noted' && t(`log.action.rider.${action}`),
    authorName,
    formatDateTime(createdAt),
    aboutFeedback && t('notes.aboutFeedback'),
  ]
    .filter(Boolean)
    .join(' · ');

/** The notes on a ride or a rider. A new one is posted to `path`. */
export function NotesCard({ path, notes }) {
  const openForm = useFormModal();

  return (
    <Card
      flush
      title={t('notes.title')}
      subtitle={t('notes.subtitle')}
      action={
        <Button small icon={Plus} onClick={() => openForm(noteForm(path))}>
          {t('notes.add.action')}
        </Button>
      }
    >
      <ol aria-label={t('notes.title')}>
        {notes.map((note) => (
          <li key={note.id} className="border-t px-4 py-3 text-sm whitespace-pre-line">
            <TwoLines second={bylineOf(note)}>{note.text}</TwoLines>
          </li>
        ))}
      </ol>
    </Card>
  );
}

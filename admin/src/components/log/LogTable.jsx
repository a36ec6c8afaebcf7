import { ScrollText } from 'lucide-react';
import { Link } from 'react-router-dom';
import { t } from '../../services/i18n.js';
import { orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { fieldName, valueText } from './wording.js';

function subjectOf({ subjectType, subjectId, label }) {
  if (['settings', 'alarm', 'announcement'].includes(subjectType)) return null;
  if (subjectType === 'rider') {
    return (
      <Link to={`/riders/${subjectId}`} className="link">
        {t('riders.open')}
      </Link>
    );
  }
  if (!['ride', 'feedback'].includes(subjectType)) return orErased(label);
  return (
    <Link to={`/rides/${subjectId}`} className="link">
      {t('common.openRide')}
    </Link>
  );
}

const changesCell = ({ changes }) =>
  changes && (
    <ul className="flex flex-col gap-0.5 wrap-anywhere">
      {Object.entries(changes).map(([field, { from, to }]) => (
        <li key={field}>
          <span className="text-text-muted">
            {fieldName(field)}: {from !== undefined && `${valueText(field, from)} → `}
          </span>
          {valueText(field, to)}
        </li>
      ))}
    </ul>
  );

const COLUMNS = [
  { header: t('log.when'), cell: ({ createdAt }) => <Moment at={createdAt} /> },
  {
    header: t('log.who'),
    cell: ({ actorId, actorName }) => (actorId ? orErased(actorName) : t('log.commandLine')),
  },
  {
    header: t('log.what'),
    isLong: true,
    cell: (entry) => (
      <TwoLines second={subjectOf(entry)}>{t(`log.action.${entry.action}`)}</TwoLines>
    ),
  },
  { header: t('log.changes'), isLong: true, cell: changesCell },
];

const BLANK = {
  icon: ScrollText,
  title: t('log.empty.title'),
  hint: t('log.empty.hint'),
};

export function LogTable(props) {
  return <Table label={t('log.title')} columns={COLUMNS} blank={BLANK} {...props} />;
}

import { ScrollText } from 'lucide-react';
import { Link } from 'react-router-dom';
import { orErased } from '../../utils/format.js';
import { Moment, TwoLines } from '../common/cells.jsx';
import { Table } from '../common/Table.jsx';
import { ACTIONS, fieldName, valueText } from './wording.js';

function subjectOf({ subjectType, subjectId, label }) {
  if (subjectType === 'settings') return null;
  if (!['ride', 'feedback'].includes(subjectType)) return orErased(label);
  return (
    <Link to={`/rides/${subjectId}`} className="link">
      Open the ride
    </Link>
  );
}

const changesCell = ({ changes }) =>
  changes && (
    <ul className="flex flex-col gap-0.5 wrap-anywhere">
      {Object.entries(changes).map(([field, { from, to }]) => (
        <li key={field}>
          <span className="text-text-muted">
            {fieldName(field)}: {from !== undefined && `${valueText(from)} → `}
          </span>
          {valueText(to)}
        </li>
      ))}
    </ul>
  );

const COLUMNS = [
  { header: 'When', cell: ({ createdAt }) => <Moment at={createdAt} /> },
  { header: 'Who', cell: ({ actorName }) => actorName ?? 'Command line' },
  {
    header: 'What',
    cell: (entry) => <TwoLines second={subjectOf(entry)}>{ACTIONS[entry.action]}</TwoLines>,
  },
  { header: 'Changes', cell: changesCell },
];

const BLANK = {
  icon: ScrollText,
  title: 'No changes yet',
  hint: 'Every change made in this admin is listed here.',
};

export function LogTable(props) {
  return <Table label="Change log" columns={COLUMNS} blank={BLANK} {...props} />;
}

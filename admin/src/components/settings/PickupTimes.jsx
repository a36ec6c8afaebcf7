import { useFormModal } from '../../context/FormModalContext.jsx';
import { formatDay } from '../../utils/days.js';
import { counted } from '../../utils/format.js';
import { Button } from '../common/Button.jsx';
import { WaitChart } from '../today/WaitChart.jsx';
import { etaScaleForm } from './settingsForms.js';

function verdict({ pickups, etaScale, suggestedScale }) {
  if (suggestedScale === null) return 'There are too few pickups yet to suggest a scale.';
  const carsCame = `In the last ${counted(pickups, 'pickup')}, cars came`;
  if (suggestedScale === etaScale) return `${carsCame} when promised.`;
  return `${carsCame} ${suggestedScale > etaScale ? 'later' : 'sooner'} than promised. A scale of ${suggestedScale} would fit best.`;
}

export function PickupTimes({ report }) {
  const openForm = useFormModal();

  return (
    <div className="grid gap-4 md:grid-cols-[minmax(0,1fr)_14rem] xl:grid-cols-[minmax(0,1fr)_18rem]">
      <WaitChart
        title="Promised and actual pickup times by day"
        rows={report.days.map((row) => ({ ...row, label: formatDay(row.day, 'EEE d') }))}
        whenEmpty="No pickups in this week yet."
      />
      <div className="flex flex-col rounded-lg bg-background p-4 text-sm">
        <h3 className="font-medium text-text-muted">ETA scale</h3>
        <p className="text-[28px] font-bold">× {report.etaScale}</p>
        <p className="mb-3 flex-1 text-text-muted">{verdict(report)}</p>
        <Button onClick={() => openForm(etaScaleForm(report))}>Change scale</Button>
      </div>
    </div>
  );
}

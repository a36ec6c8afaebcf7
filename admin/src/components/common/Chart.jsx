import { PALETTE } from '@tyari/common/palette.js';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

const { border, surfaceMuted, text, textMuted } = PALETTE.light;
const AXIS = { tickLine: false, axisLine: false, tick: { fill: textMuted, fontSize: 12 } };

/**
 * Bars for `rows`, each of which has a `label`. A series is `{ name, colour, value }`, where
 * `value` picks a row's number. The arrow keys step through the bars.
 */
export function Chart({
  title,
  rows,
  series,
  stacked,
  formatValue = String,
  formatTick = formatValue,
  whenEmpty,
}) {
  if (!rows.some((row) => series.some(({ value }) => value(row)))) {
    return (
      <p className="grid h-56 place-items-center rounded-lg bg-background p-4 text-center text-sm text-text-muted">
        {whenEmpty}
      </p>
    );
  }

  return (
    <figure className="flex h-56 flex-col">
      <BarChart
        responsive
        data={rows}
        aria-label={title}
        barGap={2}
        className="min-h-0 w-full flex-1"
      >
        <CartesianGrid vertical={false} stroke={border} />
        <XAxis dataKey="label" interval="equidistantPreserveStart" minTickGap={16} {...AXIS} />
        <YAxis
          width="auto"
          allowDecimals={false}
          tickFormatter={(tick) => formatTick(tick)}
          {...AXIS}
        />
        <Tooltip
          formatter={(value) => formatValue(value)}
          separator=": "
          cursor={{ fill: surfaceMuted }}
          contentStyle={{ borderRadius: 8, borderColor: border, fontSize: 14 }}
          itemStyle={{ color: text, padding: 0 }}
          labelStyle={{ fontWeight: 600 }}
        />
        {series.map(({ name, colour, value }) => (
          <Bar
            key={name}
            name={name}
            dataKey={value}
            fill={colour}
            stackId={stacked ? 'all' : undefined}
            radius={stacked ? 0 : [3, 3, 0, 0]}
            maxBarSize={28}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
      {series.length > 1 && (
        <figcaption className="flex flex-wrap justify-center gap-x-4 text-xs text-text-muted">
          {series.map(({ name, colour }) => (
            <span key={name} className="flex items-center gap-1.5">
              <span className="size-2.5 rounded-xs" style={{ background: colour }} />
              {name}
            </span>
          ))}
        </figcaption>
      )}
    </figure>
  );
}

/** Names with their values. One with no value is left out. */
export function Facts({ facts }) {
  return (
    <dl className="flex flex-col gap-2 text-sm">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name} className="flex items-baseline justify-between gap-4">
            <dt className="shrink-0 text-text-muted">{name}</dt>
            <dd className="text-right wrap-anywhere">{value}</dd>
          </div>
        ))}
    </dl>
  );
}

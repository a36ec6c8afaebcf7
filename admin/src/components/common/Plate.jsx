export function Plate({ plate }) {
  return (
    <span className="inline-block rounded border border-outline bg-surface px-1.5 py-0.5 text-[0.85em] font-semibold tracking-wide whitespace-nowrap text-text">
      {plate}
    </span>
  );
}

import { LoaderCircle } from 'lucide-react';

export function Spinner({ label }) {
  return (
    <p
      role="status"
      className="flex items-center justify-center gap-3 p-12 text-sm text-text-muted"
    >
      <LoaderCircle className="animate-spin text-primary" />
      {label}
    </p>
  );
}

import { WifiOff } from 'lucide-react';

export function OfflineBanner({ children }) {
  return (
    <p
      role="alert"
      className="flex items-center justify-center gap-2 bg-warning-tint px-4 py-2 text-sm font-medium text-warning-text"
    >
      <WifiOff size={16} className="shrink-0" />
      {children}
    </p>
  );
}

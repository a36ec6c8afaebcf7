import { ChevronLeft } from 'lucide-react';
import { useLocation, useNavigate } from 'react-router-dom';
import { t } from '../../services/i18n.js';

/** Returns to the page that led here, with its filters, or to all rides after a pasted link. */
export function Back() {
  const navigate = useNavigate();
  const isFirstPage = useLocation().key === 'default';

  return (
    <button
      type="button"
      className="link -mt-3 -ml-1 flex h-11 items-center text-sm"
      onClick={() => navigate(isFirstPage ? '/rides' : -1)}
    >
      <ChevronLeft size={18} /> {t('common.back')}
    </button>
  );
}

import { CirclePause, MapPinX, Route, RouteOff } from 'lucide-react';
import { t } from '../../services/i18n.js';
import { formatMetres } from '../../utils/format.js';

const title = ({ kind, metres, minutes }) =>
  t(`track.alert.${kind}`, { distance: formatMetres(metres), minutes });

export const TRACK_ALERT_KINDS = {
  left_area: { icon: RouteOff, tone: 'danger', title },
  detour: { icon: Route, tone: 'danger', title },
  long_stop: { icon: CirclePause, tone: 'danger', title },
  far_arrival: { icon: MapPinX, tone: 'warning', title },
  far_end: { icon: MapPinX, tone: 'danger', title },
  cancel_overtook_trip: { icon: RouteOff, tone: 'danger', title },
  cancelled_trip_driven: { icon: Route, tone: 'warning', title },
};

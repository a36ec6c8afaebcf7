import { useMay } from '../../hooks/useMay.js';

/** Shows its children only to someone who holds the permission. */
export function Permitted({ to: permission, otherwise = null, children }) {
  return useMay(permission) ? children : otherwise;
}

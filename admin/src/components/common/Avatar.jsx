import classNames from 'classnames';
import { UserRound } from 'lucide-react';

/** It always stands beside the person's name, so it has no text of its own. */
export function Avatar({ photoUrl, className = 'size-10' }) {
  return (
    <span
      className={classNames(
        'flex shrink-0 items-center justify-center overflow-hidden rounded-full bg-primary-tint text-primary',
        className,
      )}
    >
      {photoUrl ? (
        <img src={photoUrl} alt="" className="size-full object-cover" />
      ) : (
        <UserRound className="size-1/2" />
      )}
    </span>
  );
}

import classNames from 'classnames';
import logoUrl from '../../../../mobile/assets/logo.svg';

export function Logo({ className }) {
  return <img src={logoUrl} alt="" className={classNames('shrink-0 rounded-full', className)} />;
}

import { Menu, MenuButton, MenuItem, MenuItems } from '@headlessui/react';
import classNames from 'classnames';
import { Ellipsis } from 'lucide-react';
import { usePermitted } from '../../hooks/useMay.js';
import { t } from '../../services/i18n.js';
import { Button } from './Button.jsx';

/** What can be done to one row. An item may be false, or name the permission that it `needs`. */
export function RowMenu({ name, items }) {
  const offered = usePermitted(items);
  if (offered.length === 0) return null;

  return (
    <Menu>
      <Button
        as={MenuButton}
        small
        variant="quiet"
        icon={Ellipsis}
        label={t('table.actionsFor', { name })}
      />
      <MenuItems
        anchor="bottom end"
        modal={false}
        className="z-20 min-w-48 rounded-lg bg-surface p-1 shadow-raised outline-none"
      >
        {offered.map(({ label, icon: Icon, isDanger, onClick }) => (
          <MenuItem
            key={label}
            as="button"
            onClick={onClick}
            className={classNames(
              'flex h-10 w-full items-center gap-3 rounded-md px-3 text-sm font-medium data-focus:bg-surface-muted pointer-coarse:h-11',
              { 'text-danger-text': isDanger },
            )}
          >
            <Icon size={16} />
            {label}
          </MenuItem>
        ))}
      </MenuItems>
    </Menu>
  );
}

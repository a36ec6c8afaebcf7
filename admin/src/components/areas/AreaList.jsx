import { Switch } from '@headlessui/react';
import { LandPlot, Pencil, Trash2 } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Blank } from '../common/Blank.jsx';
import { Card } from '../common/Card.jsx';
import { TwoLines } from '../common/cells.jsx';
import { Notice } from '../common/Notice.jsx';
import { RowMenu } from '../common/RowMenu.jsx';
import { deleteAreaForm, switchOffForm, switchOn } from './areaForms.js';

export function AreaList({ areas, onEdit }) {
  const openForm = useFormModal();
  const countOn = areas.filter((area) => area.active).length;

  return (
    <Card flush title={t('areas.list.title')} className="overflow-y-auto">
      {countOn === 0 && <Notice className="mx-4 mb-4">{t('areas.list.noneOn')}</Notice>}
      {areas.length === 0 && (
        <Blank icon={LandPlot} title={t('areas.empty.title')} hint={t('areas.empty.hint')} />
      )}
      <ul className="text-sm">
        {areas.map((area) => (
          <li
            key={area.id}
            className="grid grid-cols-[auto_1fr_auto] items-center gap-3 border-t px-4 py-3"
          >
            <Switch
              aria-label={area.name}
              checked={area.active}
              onChange={(on) =>
                on ? switchOn(area) : openForm(switchOffForm(area, countOn === 1))
              }
              className="group h-7 w-12 rounded-full bg-outline p-1 transition data-checked:bg-primary"
            >
              <span className="block size-5 rounded-full bg-surface transition group-data-checked:translate-x-5" />
            </Switch>
            <TwoLines second={area.active ? t('areas.list.on') : t('areas.list.off')}>
              <span className="font-semibold">{area.name}</span>
            </TwoLines>
            <RowMenu
              name={area.name}
              items={[
                { label: t('common.edit'), icon: Pencil, onClick: () => onEdit(area) },
                !area.active && {
                  label: t('common.delete'),
                  icon: Trash2,
                  isDanger: true,
                  onClick: () => openForm(deleteAreaForm(area)),
                },
              ]}
            />
          </li>
        ))}
      </ul>
    </Card>
  );
}

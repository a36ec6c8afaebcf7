import { formatPhone } from '@tyari/common/phone.js';
import { Pencil } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { t } from '../../services/i18n.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Facts } from '../common/Facts.jsx';
import { Notice } from '../common/Notice.jsx';
import { COMPANY_FIELDS, companyForm, dispatchPhoneForm } from './settingsForms.js';

function EditableCard({ form, editLabel, ...card }) {
  const openForm = useFormModal();

  return (
    <Card
      title={form.title}
      action={
        <Button small icon={Pencil} label={editLabel} onClick={() => openForm(form)}>
          {t('common.edit')}
        </Button>
      }
      {...card}
    />
  );
}

export function DetailCards({ settings }) {
  const company = COMPANY_FIELDS.map(({ name, label }) => [
    label,
    settings[name] ?? t('settings.notSet'),
  ]);

  return (
    <div className="grid gap-4 lg:grid-cols-2">
      <EditableCard
        form={dispatchPhoneForm(settings)}
        editLabel={t('settings.dispatch.edit')}
        subtitle={t('settings.dispatch.subtitle')}
      >
        {settings.dispatchPhone ? (
          <p className="text-[28px] font-bold">{formatPhone(settings.dispatchPhone)}</p>
        ) : (
          <Notice tone="warning">{t('settings.dispatch.notSet')}</Notice>
        )}
      </EditableCard>
      <EditableCard
        form={companyForm(settings)}
        editLabel={t('settings.company.edit')}
        subtitle={t('settings.company.subtitle')}
      >
        <Facts facts={Object.fromEntries(company)} />
      </EditableCard>
    </div>
  );
}

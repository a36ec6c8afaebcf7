import { formatPhone } from '@tyari/common/phone.js';
import { Pencil } from 'lucide-react';
import { useFormModal } from '../../context/FormModalContext.jsx';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Facts } from '../common/Facts.jsx';
import { Notice } from '../common/Notice.jsx';
import { COMPANY_FIELDS, companyForm, dispatchPhoneForm } from './settingsForms.js';

function EditableCard({ form, ...card }) {
  const openForm = useFormModal();

  return (
    <Card
      title={form.title}
      action={
        <Button
          small
          icon={Pencil}
          label={`Edit ${form.title.toLowerCase()}`}
          onClick={() => openForm(form)}
        >
          Edit
        </Button>
      }
      {...card}
    />
  );
}

export function DetailCards({ settings }) {
  const company = COMPANY_FIELDS.map(({ name, label }) => [label, settings[name] ?? 'Not set']);

  return (
    <div className="grid gap-4 lg:grid-cols-2">
      <EditableCard
        form={dispatchPhoneForm(settings)}
        subtitle="Drivers call it for help, and so do riders whose driver has no work number."
      >
        {settings.dispatchPhone ? (
          <p className="text-[28px] font-bold">{formatPhone(settings.dispatchPhone)}</p>
        ) : (
          <Notice tone="warning">Not set, so no one can call you from the app.</Notice>
        )}
      </EditableCard>
      <EditableCard form={companyForm(settings)} subtitle="Printed on every receipt.">
        <Facts facts={Object.fromEntries(company)} />
      </EditableCard>
    </div>
  );
}

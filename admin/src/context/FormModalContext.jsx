import { createContext, use, useState } from 'react';
import { FormModal } from '../components/common/FormModal.jsx';

const FormModalContext = createContext(null);

/** Gives the function that opens the admin's one modal. It takes the props of `FormModal`. */
export const useFormModal = () => use(FormModalContext);

export function FormModalProvider({ children }) {
  const [form, setForm] = useState(null);

  return (
    <FormModalContext value={setForm}>
      {children}
      {form && <FormModal {...form} onClose={() => setForm(null)} />}
    </FormModalContext>
  );
}

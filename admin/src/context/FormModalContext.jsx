import { createContext, use, useState } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';
import { FormModal } from '../components/common/FormModal.jsx';

const FormModalContext = createContext(null);

/** Gives the function that opens the admin's one modal. It takes the props of `FormModal`. */
export const useFormModal = () => use(FormModalContext);

/** An open modal has an entry of its own in the browser's history, so that Back closes it. */
export function FormModalProvider({ children }) {
  const [opened, setOpened] = useState(null);
  const { pathname, search, state } = useLocation();
  const navigate = useNavigate();
  if (opened && opened.pathname !== pathname) setOpened(null);

  const addHistoryEntry = () => navigate({ pathname, search }, { state });

  function open(form) {
    if (!opened) addHistoryEntry();
    setOpened({ form, pathname, step: 0 });
  }

  function close() {
    setOpened(null);
    navigate(-1);
  }

  return (
    <FormModalContext value={open}>
      {children}
      {opened && (
        <FormModal
          key={opened.step}
          {...opened.form}
          onNext={(form) => setOpened({ form, pathname, step: opened.step + 1 })}
          onClose={close}
          onBack={() => setOpened(null)}
          onStay={addHistoryEntry}
        />
      )}
    </FormModalContext>
  );
}

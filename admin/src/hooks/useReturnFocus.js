import { useEffect, useState } from 'react';

/** For a panel that takes the keyboard's focus: gives it back when the panel goes away. */
export function useReturnFocus() {
  const [opener] = useState(() => document.activeElement);

  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus();
    },
    [opener],
  );
}

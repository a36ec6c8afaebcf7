import { useState } from 'react';
import { ListRow } from './ListRow.js';

/** A menu row that opens `dialog`, a component that takes `onClose`. */
export function DialogRow({ dialog: RowDialog, dialogProps, ...row }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow chevron onPress={() => setOpen(true)} {...row} />
      {open && <RowDialog onClose={() => setOpen(false)} {...dialogProps} />}
    </>
  );
}

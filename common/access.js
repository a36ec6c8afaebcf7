/** Every ops account has one of these as its `access`. */
export const ACCESS_LEVELS = ['manager', 'dispatcher', 'bookkeeper'];
export const DEFAULT_ACCESS = 'dispatcher';

/** The levels that hold each permission. Routes, sockets and the admin's pages all name one. */
export const PERMISSIONS = {
  /** Reading rides as their receipts show them, the roster, the cars and the day's counts. */
  read: ACCESS_LEVELS,
  /** The live day: positions, riders' numbers, acting on rides and shifts, feedback and notes. */
  dispatch: ['manager', 'dispatcher'],
  /** Reading takings, hours worked and their exports. */
  books: ['manager', 'bookkeeper'],
  /** Refunds, staff, cars, areas, settings, deletions and the log. */
  manage: ['manager'],
};

export const may = ({ access }, permission) => PERMISSIONS[permission].includes(access);

import { keptKey } from '../queryCache.js';

export const DRIVER_QUERIES = { queryKey: keptKey('driver') };

export const shiftQuery = ({ api }) => ({
  queryKey: keptKey('driver', 'shift'),
  queryFn: async () => (await api.get('/driver/shift')).shift,
});

export const todayQuery = ({ api, clock }) => ({
  queryKey: keptKey('driver', 'today'),
  queryFn: async () => ({ ...(await api.get('/driver/today')), asOf: clock.now() }),
});

export const shiftsQuery = ({ api }) => ({
  queryKey: keptKey('driver', 'shifts'),
  queryFn: ({ pageParam }) => api.get('/driver/shifts', { params: { cursor: pageParam } }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  select: ({ pages }) => pages.flatMap((page) => page.shifts),
  // A running shift grows by the minute.
  staleTime: 0,
});

/** What the phone's settings forbid. */
export const permissionsQuery = ({ location, notifications }) => ({
  queryKey: ['driverPermissions'],
  async queryFn() {
    const permission = await location.permission();
    return {
      locationMissing: permission !== 'granted',
      locationRefused: ['denied', 'approximate'].includes(permission),
      notificationsRefused: !(await notifications.isAllowed()),
    };
  },
  networkMode: 'always',
});

import {
  CalendarClock,
  CalendarRange,
  CarFront,
  ChartColumn,
  LandPlot,
  MapPinned,
  MessageSquareText,
  Radar,
  ReceiptText,
  Route,
  ScrollText,
  Settings,
  UserRoundX,
  UsersRound,
} from 'lucide-react';
import { lazy } from 'react';
import { t } from './services/i18n.js';

const page = (path, needs, load, link) => ({ path, needs, Component: lazy(load), link });
const link = (section, label, icon) => ({ section, label, icon });

/** Every page, with the permission of common/access.js that it `needs`, and its sidebar link. */
export const PAGES = [
  page('/', 'dispatch', () => import('./pages/LivePage.jsx'), link('day', t('live.title'), Radar)),
  page(
    '/today',
    'read',
    () => import('./pages/TodayPage.jsx'),
    link('day', t('today.title'), ChartColumn),
  ),
  page(
    '/rides',
    'read',
    () => import('./pages/RidesPage.jsx'),
    link('day', t('rides.title'), Route),
  ),
  page('/rides/:id', 'read', () => import('./pages/RidePage.jsx')),
  page('/riders/:id', 'dispatch', () => import('./pages/RiderPage.jsx')),
  page(
    '/feedback',
    'dispatch',
    () => import('./pages/FeedbackPage.jsx'),
    link('day', t('feedback.title'), MessageSquareText),
  ),
  page(
    '/day-close',
    'books',
    () => import('./pages/DayClosePage.jsx'),
    link('day', t('dayClose.title'), ReceiptText),
  ),
  page(
    '/reports',
    'read',
    () => import('./pages/ReportsPage.jsx'),
    link('day', t('reports.title'), CalendarRange),
  ),
  page(
    '/drivers',
    'read',
    () => import('./pages/DriversPage.jsx'),
    link('fleet', t('drivers.title'), UsersRound),
  ),
  page(
    '/shifts',
    'books',
    () => import('./pages/ShiftsPage.jsx'),
    link('fleet', t('shifts.title'), CalendarClock),
  ),
  page(
    '/vehicles',
    'read',
    () => import('./pages/VehiclesPage.jsx'),
    link('fleet', t('vehicles.title'), CarFront),
  ),
  page(
    '/areas',
    'manage',
    () => import('./pages/AreasPage.jsx'),
    link('fleet', t('areas.title'), LandPlot),
  ),
  page(
    '/places',
    'manage',
    () => import('./pages/PlacesPage.jsx'),
    link('fleet', t('places.title'), MapPinned),
  ),
  page(
    '/settings',
    'manage',
    () => import('./pages/SettingsPage.jsx'),
    link('office', t('settings.title'), Settings),
  ),
  page(
    '/deletions',
    'manage',
    () => import('./pages/DeletionsPage.jsx'),
    link('office', t('deletions.title'), UserRoundX),
  ),
  page(
    '/log',
    'manage',
    () => import('./pages/LogPage.jsx'),
    link('office', t('log.title'), ScrollText),
  ),
  page('*', 'read', () => import('./pages/NotFoundPage.jsx')),
];

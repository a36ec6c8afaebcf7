import { lazy } from 'react';
import { createBrowserRouter } from 'react-router-dom';
import { App } from './App.jsx';
import CrashPage from './pages/CrashPage.jsx';

const page = (path, load) => ({ path, Component: lazy(load) });

export const router = createBrowserRouter(
  [
    {
      Component: App,
      ErrorBoundary: CrashPage,
      children: [
        page('/', () => import('./pages/LivePage.jsx')),
        page('/today', () => import('./pages/TodayPage.jsx')),
        page('/rides', () => import('./pages/RidesPage.jsx')),
        page('/rides/:id', () => import('./pages/RidePage.jsx')),
        page('/feedback', () => import('./pages/FeedbackPage.jsx')),
        page('/day-close', () => import('./pages/DayClosePage.jsx')),
        page('/drivers', () => import('./pages/DriversPage.jsx')),
        page('/vehicles', () => import('./pages/VehiclesPage.jsx')),
        page('/areas', () => import('./pages/AreasPage.jsx')),
        page('/settings', () => import('./pages/SettingsPage.jsx')),
        page('/deletions', () => import('./pages/DeletionsPage.jsx')),
        page('/log', () => import('./pages/LogPage.jsx')),
        page('*', () => import('./pages/NotFoundPage.jsx')),
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);

import { createBrowserRouter } from 'react-router-dom';
import { App } from './App.jsx';
import { Permitted } from './components/common/Permitted.jsx';
import { PAGES } from './pageList.js';
import CrashPage from './pages/CrashPage.jsx';
import NotPermittedPage from './pages/NotPermittedPage.jsx';

const routeOf = ({ path, needs, Component }) => ({
  path,
  // Inside the shell, so that alarms still sound when a page could not be fetched.
  ErrorBoundary: CrashPage,
  element: (
    <Permitted to={needs} otherwise={<NotPermittedPage />}>
      <Component />
    </Permitted>
  ),
});

export const router = createBrowserRouter(
  [{ Component: App, ErrorBoundary: CrashPage, children: PAGES.map(routeOf) }],
  { basename: import.meta.env.BASE_URL },
);

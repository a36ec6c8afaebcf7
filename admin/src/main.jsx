import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router-dom';
import { Toasts } from './components/layout/Toasts.jsx';
import './index.css';
import { router } from './router.jsx';
import { guardDoubleClicks } from './services/doubleClicks.js';
import { language } from './services/language.js';
import { queryClient } from './services/queryClient.js';

document.documentElement.lang = language;
guardDoubleClicks();

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toasts />
    </QueryClientProvider>
  </StrictMode>,
);

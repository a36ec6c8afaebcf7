import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import '../index.css';
import { language } from '../services/language.js';
import { SharePage } from './SharePage.jsx';

document.documentElement.lang = language;

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <QueryClientProvider client={new QueryClient()}>
      <SharePage />
    </QueryClientProvider>
  </StrictMode>,
);

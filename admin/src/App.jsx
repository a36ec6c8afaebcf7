import { Loaded } from './components/common/Loaded.jsx';
import { Shell } from './components/layout/Shell.jsx';
import { FormModalProvider } from './context/FormModalContext.jsx';
import { SocketProvider } from './context/SocketContext.jsx';
import { useSession } from './hooks/useSession.js';
import SignInPage from './pages/SignInPage.jsx';

/** Sign-in takes the place of whichever page was asked for, so a link survives it. */
export function App() {
  return (
    <Loaded query={useSession()}>
      {({ user }) =>
        user ? (
          <SocketProvider>
            <FormModalProvider>
              <Shell user={user} />
            </FormModalProvider>
          </SocketProvider>
        ) : (
          <SignInPage />
        )
      }
    </Loaded>
  );
}

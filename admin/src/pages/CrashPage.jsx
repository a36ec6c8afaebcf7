import { TriangleAlert } from 'lucide-react';
import { Blank } from '../components/common/Blank.jsx';
import { Button } from '../components/common/Button.jsx';

export default function CrashPage() {
  return (
    <main className="grid min-h-dvh place-items-center">
      <Blank
        icon={TriangleAlert}
        title="This page could not be shown"
        hint="The connection may have dropped, or Tyari has just been updated. Reloading mends both."
      >
        <Button variant="primary" onClick={() => window.location.reload()}>
          Reload
        </Button>
      </Blank>
    </main>
  );
}

import { useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';
import { LocationDisclosure } from '../components/LocationDisclosure.js';
import { usePermissions } from './usePermissions.js';

/**
 * A driver's only way to the system's location prompt. `ask` first says who sees the location, as
 * both stores require, in `disclosure`, which the caller renders.
 */
export function useLocationConsent({ onGranted, onRefused }) {
  const { location } = useServices();
  const { refetch } = usePermissions();
  const [disclosing, setDisclosing] = useState(false);

  async function finish(permission) {
    await refetch();
    if (permission === 'granted') onGranted();
    else onRefused?.();
  }

  async function ask() {
    const permission = await location.permission();
    if (permission === 'granted') await finish(permission);
    else setDisclosing(true);
  }

  async function prompt() {
    setDisclosing(false);
    await finish(await location.requestPermission());
  }

  return {
    ask,
    disclosure: disclosing && (
      <LocationDisclosure onContinue={prompt} onDismiss={() => setDisclosing(false)} />
    ),
  };
}

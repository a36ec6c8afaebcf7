import { useOnline } from '../hooks/useOnline.js';
import { Button } from './Button.js';
import { Stack } from './Layout.js';
import { InlineError } from './Notice.js';

/** The foot of a list that has another page. */
export function ShowOlder({ label, loading, error, onPress }) {
  const online = useOnline();
  return (
    <Stack gap="sm">
      <InlineError error={online && error} />
      <Button label={label} variant="text" disabled={!online} loading={loading} onPress={onPress} />
    </Stack>
  );
}

import { Volume2, VolumeX } from 'lucide-react';
import { useSyncExternalStore } from 'react';
import { useAlertSounds } from '../../hooks/useAlertSounds.js';
import { t } from '../../services/i18n.js';
import { isSoundOn, onSoundChange, playChime } from '../../services/sound.js';
import { Button } from '../common/Button.jsx';

const useSoundOn = () => useSyncExternalStore(onSoundChange, isSoundOn);

/** Sounds the alerts. While the browser blocks that, it says so over the page, which stays put. */
export function DeskSound() {
  useAlertSounds();
  if (useSoundOn()) return null;

  return (
    <p className="pointer-events-none fixed inset-x-2 bottom-3 z-20 mx-auto flex w-fit items-center gap-2 rounded-lg bg-warning-tint px-4 py-2 text-sm font-semibold text-warning-text shadow-raised">
      <VolumeX size={18} className="shrink-0" />
      {t('alarms.sound.blocked')}
    </p>
  );
}

/** A page cannot know whether the speakers are on, so the desk can try them. */
export function SoundTest() {
  return (
    <Button
      small
      variant="quiet"
      icon={useSoundOn() ? Volume2 : VolumeX}
      label={t('alarms.sound.test')}
      onClick={playChime}
    />
  );
}

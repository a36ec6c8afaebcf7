import { useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, spacing } from '../../styles/theme/spacing.js';
import { PIN_HEIGHT } from './markers.js';

const CORNER_BUTTON = size.touch + spacing.md;
const ROOMY_HEIGHT = 360;
const SMALLEST_HEIGHT = spacing.xxl + spacing.lg;

/** The camera's padding: what keeps a pin clear of the card, the status bar and the corner buttons. */
export function useFreeSpace() {
  const { top: statusBar } = useSafeAreaInsets();
  const [card, setCard] = useState({ y: 0, height: 0 });

  const padding = useMemo(() => {
    // With height to spare, pins stay under the buttons; otherwise between them.
    const under = card.y - statusBar > ROOMY_HEIGHT;
    const top = statusBar + PIN_HEIGHT + (under ? CORNER_BUTTON : spacing.sm);
    const side = under ? size.touch : CORNER_BUTTON + spacing.lg;
    return {
      top: Math.min(top, card.y - SMALLEST_HEIGHT),
      bottom: card.height + spacing.xxl,
      left: side,
      right: side,
    };
  }, [statusBar, card.y, card.height]);

  function measureCard({ nativeEvent: { layout } }) {
    // A screen that lies under another can measure 0.
    if (layout.height) setCard({ y: Math.round(layout.y), height: Math.round(layout.height) });
  }

  return { padding, cardHeight: card.height, measureCard };
}

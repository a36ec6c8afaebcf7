import { PALETTE } from '@tyari/common/palette.js';

const kebabCase = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

export default {
  theme: {
    colors: Object.fromEntries(
      Object.entries(PALETTE.light).map(([name, colour]) => [kebabCase(name), colour]),
    ),
    extend: {
      fontFamily: { sans: ['Inter Variable', 'system-ui', 'sans-serif'] },
      boxShadow: {
        card: `0 1px 3px ${PALETTE.light.shadow}`,
        raised: `0 8px 28px ${PALETTE.light.shadow}, 0 1px 3px ${PALETTE.light.shadow}`,
      },
    },
  },
};

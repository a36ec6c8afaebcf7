const { PALETTE } = require('@tyari/common/palette.js');
const { version } = require('./package.json');

module.exports = {
  name: 'Tyari',
  slug: 'tyari',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PALETTE.light.primary,
  extra: { serverUrl: process.env.SERVER_URL },
};

const { name, slug, version, primaryColor } = require('@tyari/mobile/app.config.js');

module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { favicon: '../../mobile/assets/logo.png', themeColor: primaryColor },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:4000' },
};

const { slug, version, primaryColor, extra } = require('@tyari/mobile/app.config.js');

module.exports = {
  name: 'Tyari',
  slug,
  version,
  platforms: ['web'],
  web: { favicon: '../../mobile/assets/logo.png', themeColor: primaryColor },
  extra: { serverUrl: extra.serverUrl ?? 'http://localhost:4000' },
};

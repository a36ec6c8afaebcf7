const { slug, version, primaryColor } = require('@tyari/mobile/app.config.js');

module.exports = {
  name: 'Tyari',
  slug,
  version,
  platforms: ['web'],
  web: { favicon: '../../mobile/assets/logo.png', themeColor: primaryColor },
};

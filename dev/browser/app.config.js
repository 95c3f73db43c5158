const { version } = require('../../package.json');

module.exports = {
  name: 'Songtally',
  slug: 'songtally',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../src/assets/icon.png' },
  extra: { router: { sitemap: false } },
};

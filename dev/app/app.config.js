const shipped = require('@porchlight/mobile/app.config');

// The shipped config names its pictures from its own folder.
const app = JSON.parse(JSON.stringify(shipped).replaceAll('"./assets/', '"../../apps/mobile/assets/'));

module.exports = {
  ...app,
  platforms: [...app.platforms, 'web'],
  web: { output: 'single', lang: 'en-GB', favicon: '../../apps/mobile/assets/favicon.png' },
};

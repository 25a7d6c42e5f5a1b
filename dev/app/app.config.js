const app = require('@porchlight/mobile/app.config');

module.exports = {
  ...app,
  platforms: [...app.platforms, 'web'],
  web: { output: 'single', lang: 'en-GB' },
};

const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');
const { extra } = require('./app.config');

// In a browser, Skia and the QR decoder fetch these. Served from here, neither needs a CDN.
for (const file of [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
])
  cpSync(file, path.join(__dirname, 'public', path.basename(file)));

const config = getDefaultConfig(__dirname);
// A web bundle has the Expo config written into it, and Metro's cache would not notice another server address.
config.cacheVersion += extra.serverUrl;

module.exports = withUniwindConfig(config, {
  cssEntryFile: './global.css',
  dtsFile: '../../apps/mobile/uniwind-types.d.ts',
});

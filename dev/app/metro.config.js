const { cpSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// In a browser, Skia and the QR decoder fetch these. Served from here, neither needs a CDN.
for (const file of [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
])
  cpSync(file, path.join(__dirname, 'public', path.basename(file)));

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
  cssEntryFile: './global.css',
  dtsFile: '../../apps/mobile/uniwind-types.d.ts',
});

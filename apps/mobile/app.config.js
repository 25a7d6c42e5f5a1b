const process = require('node:process');
const { expo } = require('./app.json');

module.exports = {
  ...expo,
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:4000' },
};

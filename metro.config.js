// Metro settings for the real entry.
const { createMetroConfig } = require('./scripts/createMetroConfig');

module.exports = createMetroConfig(__dirname);

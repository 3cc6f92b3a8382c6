const config = require('../client/createMetroConfig')(__dirname);

// The browser's QR decoder is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;

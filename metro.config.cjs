const { cpSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// MapLibre starts its worker from a URL, so the worker is served beside the bundle.
const WORKER = 'maplibre-gl-worker.mjs';
cpSync(join(__dirname, 'node_modules/maplibre-gl/dist', WORKER), join(__dirname, 'public/maplibre', WORKER));

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build.
config.resolver.assetExts.push('wasm');

module.exports = config;

require('tsx/cjs');
const { default: productionConfig } = require('../mobile/app.config.ts');

const APPLICATION_ID = 'com.dutyline.app.dev';

// The production configuration, with its file paths made relative to this directory.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./', '"../mobile/'));

module.exports = {
  ...config,
  name: 'Dutyline Dev',
  slug: 'dutyline-dev',
  scheme: 'dutyline-dev',
  // The routes are in `mobile/`, which generates their types.
  experiments: { typedRoutes: false },
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...config.android, package: APPLICATION_ID },
};

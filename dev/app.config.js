const { expo } = require('../app.json');

// This directory is a second Expo project root that only serves JavaScript. Native projects are
// generated from the repository root, so the plugins, icons and locales are not repeated here.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  android: { package: expo.android.package },
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
};

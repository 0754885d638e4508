const path = require('node:path');
const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } = getConfig(
  path.dirname(__dirname),
).exp;
const icon = path.join(__dirname, '../assets/images/icon.png');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: icon },
};

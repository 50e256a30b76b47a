const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');
const {BRAND_COLOR, DARK_ACCENT_COLOR} = require('./brand');

const {Colors, Styles} = AndroidConfig;

const defineColor = value => modConfig => {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
    name: 'colorAccent',
    value,
  });
  return modConfig;
};

function referenceColor(modConfig) {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return modConfig;
}

/** Sets the color of Android's date and time dialogs and of its text cursor, which is teal by default. */
module.exports = config =>
  withPlugins(config, [
    [withAndroidColors, defineColor(BRAND_COLOR)],
    [withAndroidColorsNight, defineColor(DARK_ACCENT_COLOR)],
    [withAndroidStyles, referenceColor],
  ]);

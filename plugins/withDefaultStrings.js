const {AndroidConfig, withStringsXml} = require('expo/config-plugins');

/** `locales` writes translations only, and Android also needs a default value of each string for other languages. */
module.exports = config =>
  withStringsXml(config, modConfig => {
    const items = Object.entries(config.locales.en.android).map(
      ([name, value]) =>
        AndroidConfig.Resources.buildResourceItem({name, value}),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(
      items,
      modConfig.modResults,
    );
    return modConfig;
  });

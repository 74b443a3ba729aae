const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

// Some Android phones force apps dark by inverting them, and gates cannot read an inverted code.
module.exports = function withoutForcedDark(config) {
  return withAndroidStyles(config, (styles) => {
    styles.modResults = AndroidConfig.Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return styles;
  });
};

const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(value) {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function referenceColor(config) {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/**
 * Sets the accent of Android's date and time dialogs. The picker's own plugin is not used, because
 * it gives them a light theme in dark mode too.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const withColors = withAndroidColorsNight(
    withAndroidColors(config, assignColor(light)),
    assignColor(dark),
  );
  return withAndroidStyles(withColors, referenceColor);
};

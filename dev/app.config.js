const createProductionConfig = require('../app.config');

module.exports = (context) => ({
  ...createProductionConfig(context),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
});

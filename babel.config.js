module.exports = function createBabelConfig(api) {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [['inline-import', { extensions: ['.sql'] }]],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};

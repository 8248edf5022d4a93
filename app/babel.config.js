module.exports = (api) => {
  const underJest = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: underJest ? ['./tests/support/metro-syntax.js'] : ['react-native-paper/babel'],
  };
};

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // On the web the worklets plugin is added below, since the preset passes it no options.
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    plugins: [
      // Bundles only the parts of Paper that are imported.
      ...(api.env('production') ? ['react-native-paper/babel'] : []),
      // Drops the copy of each worklet's source, which only a phone's UI thread runs.
      ...(isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : []),
    ],
  };
};

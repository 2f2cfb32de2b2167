module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports from Paper's root to single components, which leaves the rest unbundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};

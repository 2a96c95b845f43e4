module.exports = {
  // The preset adds the worklets plugin, and React Compiler when app.config.ts enables it.
  presets: ['babel-preset-expo'],
  env: { production: { plugins: ['react-native-paper/babel'] } },
};

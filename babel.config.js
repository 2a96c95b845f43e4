// The preset adds the worklets plugin, and React Compiler when app.config.ts enables it.
module.exports = { presets: ['babel-preset-expo'] };

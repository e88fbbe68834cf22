module.exports = {
  presets: ['babel-preset-expo'],
  // Jest can't run `import()`, by which a language is loaded.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

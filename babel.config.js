// Jest runs CommonJS, so its build turns import() into require().
module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { plugins: ['dynamic-import-node'] } },
};

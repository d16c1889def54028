module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest has no bundler to answer import().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});

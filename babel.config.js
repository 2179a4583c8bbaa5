module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // @native-html/render imports two functions from Ramda's barrel, which bundles all of Ramda.
    env: { production: { plugins: ['babel-plugin-ramda'] } },
  };
};

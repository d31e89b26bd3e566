module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: {
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};

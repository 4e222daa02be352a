module.exports = {
  dependencies: {
    // Both projects bundle the subset in src/assets/fonts. Linking would add the full font under the same name.
    '@react-native-vector-icons/material-design-icons': {
      platforms: {android: null, ios: null},
    },
  },
};

// Each phone signs in with its own platform's account, and links only that library.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};

module.exports = {
  dependencies: {
    // Reported to crash iOS at launch on the New Architecture. iOS gets our own calendar.
    'react-native-date-picker': { platforms: { ios: null } },
  },
};

module.exports = {
  name: 'Sumire',
  slug: 'sumire',
  description: 'Five people a day, one table for two.',
  version: require('./package.json').version,
  scheme: 'sumire',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.sumire', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.sumire',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#7C3AED' },
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-GB' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { backgroundColor: '#0F0F0F' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Sumire uses the camera for your profile photos and a photo of your ID.',
        photosPermission: 'Sumire uses the photos you choose for your profile and your ID check.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  // Empty suits a web export that the server itself serves. A phone build needs an address.
  extra: { apiUrl: process.env.SUMIRE_API_URL ?? '' },
};

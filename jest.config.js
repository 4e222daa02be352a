const SHARED = {
  // WatermelonDB's Node driver asks for better-sqlite3. libsql has the same API and installs prebuilt.
  moduleNameMapper: {
    '^better-sqlite3$': '<rootDir>/test/support/SqliteDriver.js',
  },
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...SHARED,
      displayName: 'logic',
      testMatch: [
        '<rootDir>/test/{rules,store,storage,presentation}/*.test.js',
      ],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/screens/*.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/support/setUpScreens.js',
      ],
      transform: {'\\.svg$': '<rootDir>/test/support/svgTransformer.js'},
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@mdi|react-redux|standard-navigation))',
      ],
      moduleNameMapper: {
        ...SHARED.moduleNameMapper,
        '^\\./makeDispatcher$':
          '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
      },
    },
  ],
};

const NATIVE_PRESET_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'];
const UNTRANSPILED_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@mhpdev'];
// Jest runs CommonJS, where `import()` must become `require`.
const SOURCE_TRANSFORM = {
  '^.+\\.(js|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
};

module.exports = {
  // Tests simulate long drives and assert nothing about speed, so only a hang should time out.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      // Looking up a global in Jest's sandbox is slow, and the estimators call these for each sample.
      sandboxInjectedGlobals: ['Math', 'Number'],
      testMatch: ['<rootDir>/{src,dev,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/phone/'],
      transform: SOURCE_TRANSFORM,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: NATIVE_PRESET_TESTS,
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        // The preset's resolver would choose the ES module build.
        '^mediabunny$': require.resolve('mediabunny'),
      },
      transform: {
        ...SOURCE_TRANSFORM,
        '\\.(tflite|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
  ],
};

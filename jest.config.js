const NATIVE_PRESET_TESTS = ['<rootDir>/**/*.test.tsx', '<rootDir>/src/phone/**/*.test.ts'];
const UNTRANSPILED_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@mhpdev'];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,tools}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/phone/'],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: NATIVE_PRESET_TESTS,
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    },
  ],
};

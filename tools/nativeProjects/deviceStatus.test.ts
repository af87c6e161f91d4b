import { readFileSync } from 'node:fs';

const MODULE_DIRECTORY = 'modules/device-status';

function listMatches(filePath: string, pattern: RegExp) {
  return [...readFileSync(`${MODULE_DIRECTORY}/${filePath}`, 'utf8').matchAll(pattern)].map(
    (match) => match[1],
  );
}

test.each([
  'ios/DeviceStatusModule.swift',
  'android/src/main/java/app/safedrivingassistant/devicestatus/DeviceStatusModule.kt',
])('%s defines the functions that TypeScript declares', (filePath) => {
  const declaredNames = listMatches('deviceStatus.ts', /^ {2}(\w+)\(/gm);
  expect(listMatches(filePath, /Function(?:<\w+>)?\("(\w+)"\)/g)).toEqual(declaredNames);
});

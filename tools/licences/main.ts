import { writeFileSync } from 'node:fs';
import { collectLicences } from './collectLicences';

const OUTPUT_PATH = 'src/screens/menu/licences/licences.json';

const licences = collectLicences(process.cwd());
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Wrote ${licences.length} licences to ${OUTPUT_PATH}.`);

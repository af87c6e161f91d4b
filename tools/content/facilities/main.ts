import { runCommand } from '../../common/runCommand';
import { parseArguments, USAGE } from './parseArguments';
import { updateFacilities } from './updateFacilities';

runCommand(async () => {
  const options = parseArguments(process.argv.slice(2));
  if (options === 'help') return console.log(USAGE);
  const { importedCount, keptCount, rejections } = await updateFacilities(options);
  for (const rejection of rejections) console.warn(`Skipped. ${rejection}`);
  console.log(
    `Wrote ${importedCount} sites from Wikidata and ${keptCount} from other sources to ${options.outputPath}.`,
  );
});

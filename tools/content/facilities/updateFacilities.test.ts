import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { addOffset } from '../../../src/analysis/location/geodesy';
import type { Facility } from '../../../src/content/facilities/Facility';
import { updateFacilities } from './updateFacilities';

const POSITION = { lat: 36, lon: 138 };
const MIN_FACILITY_COUNT = 19;

let directory: string;
let outputPath: string;
let server: Server;
let respond: (response: ServerResponse) => void;
let lastRequest: { headers: IncomingHttpHeaders; body: string };

function createCsv({ validCount = MIN_FACILITY_COUNT, invalidCount = 0 } = {}) {
  const rows = Array.from({ length: validCount + invalidCount }, (_, index) => {
    return `例,${index < validCount ? 'restArea' : 'hotel'},${POSITION.lat},${POSITION.lon},wikidata:Q${index + 1}`;
  });
  return ['name,type,latitude,longitude,source', ...rows, ''].join('\r\n');
}

function writePreviousSite({ northM = 1000, type = 'restArea', sourceUrl = 'https://example.com/' } = {}) {
  const position = addOffset(POSITION, { eastM: 0, northM });
  writeFileSync(outputPath, JSON.stringify([{ id: 'previous', name: '例', type, ...position, sourceUrl }]));
}

function readOutputIds() {
  return JSON.parse(readFileSync(outputPath, 'utf8')).map(({ id }: Facility) => id);
}

function updateFromServer() {
  const endpoint = `http://127.0.0.1:${(server.address() as AddressInfo).port}/sparql`;
  return updateFacilities({ source: { endpoint }, outputPath, minFacilityCount: MIN_FACILITY_COUNT });
}

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'facilities-'));
  outputPath = path.join(directory, 'facilities.json');
  respond = (response) => response.end(createCsv());
  server = createServer(async (request, response) => {
    lastRequest = { headers: request.headers, body: await text(request) };
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(directory, { recursive: true });
});

describe('updateFacilities', () => {
  it("writes the service's facilities", async () => {
    await updateFromServer();
    expect(readOutputIds()).toHaveLength(MIN_FACILITY_COUNT);
  });

  it('posts the query as a form and asks for CSV under its own user agent', async () => {
    await updateFromServer();
    expect(new URLSearchParams(lastRequest.body).get('query')).toContain('SELECT');
    expect(lastRequest.headers).toMatchObject({
      accept: 'text/csv',
      'content-type': expect.stringContaining('application/x-www-form-urlencoded'),
      'user-agent': expect.stringContaining('SafeDrivingAssistant'),
    });
  });

  it('writes the facilities of a saved CSV', async () => {
    const csvPath = path.join(directory, 'saved.csv');
    writeFileSync(csvPath, createCsv({ validCount: 2 }));
    await updateFacilities({ source: { csvPath }, outputPath, minFacilityCount: 2 });
    expect(readOutputIds()).toEqual(['Q1', 'Q2']);
  });

  it('skips and reports invalid rows up to 5% of all', async () => {
    respond = (response) => response.end(createCsv({ validCount: 19, invalidCount: 1 }));
    expect(await updateFromServer()).toMatchObject({ importedCount: 19, rejections: [expect.any(String)] });
  });

  it("keeps another source's site more than 200 m from every imported one", async () => {
    writePreviousSite({ northM: 201 });
    await updateFromServer();
    expect(readOutputIds()).toContain('previous');
  });

  it("replaces another source's site within 200 m of an imported one", async () => {
    writePreviousSite({ northM: 199 });
    await updateFromServer();
    expect(readOutputIds()).not.toContain('previous');
  });

  it('keeps a roadside station that adjoins an imported parking area', async () => {
    writePreviousSite({ northM: 50, type: 'roadsideStation' });
    await updateFromServer();
    expect(readOutputIds()).toContain('previous');
  });

  it('removes an item that Wikidata no longer lists', async () => {
    writePreviousSite({ sourceUrl: 'https://www.wikidata.org/wiki/Q999' });
    await updateFromServer();
    expect(readOutputIds()).not.toContain('previous');
  });

  it.each<[string, typeof respond, string]>([
    ['an HTTP error', (response) => response.writeHead(429).end(), 'HTTP 429'],
    ['a dropped connection', (response) => response.destroy(), 'failed'],
    ['an HTML page', (response) => response.end('<html>\n</html>'), 'header lacks'],
    ['an empty response', (response) => response.end(), 'has 0 facilities'],
    [
      'a query timeout after some rows',
      (response) => response.end(`${createCsv()}TimeoutException`),
      'Record Length',
    ],
    ['too few rows', (response) => response.end(createCsv({ validCount: 18 })), 'has 18 facilities'],
    ['over 5% invalid rows', (response) => response.end(createCsv({ invalidCount: 2 })), '2 of 21 rows'],
  ])('keeps the existing file after %s', async (_description, failure, expectedMessage) => {
    writePreviousSite();
    respond = failure;
    await expect(updateFromServer()).rejects.toThrow(expectedMessage);
    expect(readOutputIds()).toEqual(['previous']);
  });

  it('refuses to overwrite a file that is not a facility list', async () => {
    writeFileSync(outputPath, '[{"id":"other"}]');
    await expect(updateFromServer()).rejects.toThrow('is not a facility list');
    expect(readOutputIds()).toEqual(['other']);
  });
});

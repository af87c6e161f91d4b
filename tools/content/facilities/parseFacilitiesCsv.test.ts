import { parseFacilitiesCsv } from './parseFacilitiesCsv';

function parseRows(...rows: string[]) {
  return parseFacilitiesCsv(['name,englishName,type,latitude,longitude,source', ...rows].join('\r\n'));
}

describe('parseFacilitiesCsv', () => {
  it('turns a row into a facility that links to its item', () => {
    expect(
      parseRows('道の駅 例,"Example, East",roadsideStation,36.123456,138.5,wikidata:Q7').facilities,
    ).toEqual([
      {
        id: 'Q7',
        name: '道の駅 例',
        englishName: 'Example, East',
        type: 'roadsideStation',
        lat: 36.12346,
        lon: 138.5,
        sourceUrl: 'https://www.wikidata.org/wiki/Q7',
      },
    ]);
  });

  it('reads a saved file with a byte order mark, other columns and no English names', () => {
    const csv = '\ufeffsource,note,name,type,longitude,latitude\nwikidata:Q7,x,例,restArea,138,36\n';
    expect(parseFacilitiesCsv(csv).facilities).toMatchObject([{ name: '例', lat: 36, lon: 138 }]);
  });

  it('drops the note that tells namesakes apart', () => {
    expect(parseRows('例 (長野県),,restArea,36,138,wikidata:Q7').facilities).toMatchObject([{ name: '例' }]);
  });

  it("keeps each of an item's coordinates as a site", () => {
    const { facilities } = parseRows('例,,restArea,36,138,wikidata:Q7', '例,,restArea,36.01,138,wikidata:Q7');
    expect(facilities.map(({ id }) => id)).toEqual(['Q7', 'Q7-2']);
  });

  it('merges repeated rows', () => {
    const row = '例,,restArea,36,138,wikidata:Q7';
    expect(parseRows(row, row).facilities).toHaveLength(1);
  });

  it('sorts by item number', () => {
    const { facilities } = parseRows('例,,restArea,36,138,wikidata:Q10', '例,,restArea,36,138,wikidata:Q9');
    expect(facilities.map(({ id }) => id)).toEqual(['Q9', 'Q10']);
  });

  it.each([
    [',,restArea,36,138,wikidata:Q7', 'name is empty'],
    ['例,,hotel,36,138,wikidata:Q7', 'type is not one of restArea, serviceArea, roadsideStation'],
    ['例,,restArea,,138,wikidata:Q7', 'latitude is empty'],
    ['例,,restArea,36,east,wikidata:Q7', 'longitude is not a number'],
    ['例,,restArea,138,36,wikidata:Q7', 'the position is outside Japan'],
    ['例,,restArea,36,138,Q7', 'source is not of the form wikidata:Q123'],
  ])('rejects %s because %s', (row, reason) => {
    expect(parseRows(row)).toEqual({ facilities: [], rejections: [`Data row 1: ${reason}.`] });
  });

  it('names the columns that the header lacks', () => {
    expect(() => parseFacilitiesCsv('name,type,source\n')).toThrow('lacks latitude, longitude');
  });
});

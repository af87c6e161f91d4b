import { addOffset } from '../../analysis/location/geodesy';
import facilities from '../data/facilities.json';
import { findRegion } from '../regions/findRegion';
import { type Facility, FACILITY_TYPES } from './Facility';
import { findNearbyFacility } from './findNearbyFacility';

const POSITION = { lat: 35, lon: 138 };

function createFacility({ id = 'site', eastM = 0, northM = 0 }): Facility {
  return { id, name: id, type: 'restArea', sourceUrl: '', ...addOffset(POSITION, { eastM, northM }) };
}

describe('findNearbyFacility', () => {
  it.each([{ northM: 499 }, { northM: -499 }, { eastM: 499 }])('finds a facility at %j', (offset) => {
    expect(findNearbyFacility(POSITION, [createFacility(offset)])?.distanceM).toBeCloseTo(499, 1);
  });

  it.each([{ northM: 501 }, { northM: -501 }, { eastM: 501 }, { eastM: 400, northM: 400 }])(
    'ignores a facility at %j',
    (offset) => {
      expect(findNearbyFacility(POSITION, [createFacility(offset)])).toBeNull();
    },
  );

  it('chooses the nearest of several', () => {
    const candidates = [300, 100, 200].map((eastM) => createFacility({ id: `${eastM} m`, eastM }));
    expect(findNearbyFacility(POSITION, candidates)?.facility.id).toBe('100 m');
  });

  it('gives nothing for a position that is not a number', () => {
    expect(findNearbyFacility({ lat: NaN, lon: NaN })).toBeNull();
  });

  it.each([
    ['inbound', 35.978, 139.666],
    ['outbound', 36.0, 139.667],
  ])('finds the bundled %s site of a service area whose sites are 2 km apart', (_direction, lat, lon) => {
    expect(findNearbyFacility({ lat, lon })?.facility.name).toBe('蓮田サービスエリア');
  });
});

describe('facilities.json', () => {
  it('has at least 80 facilities', () => {
    expect(new Set(facilities.map(({ name }) => name)).size).toBeGreaterThanOrEqual(80);
  });

  it('gives each site a unique id', () => {
    expect(new Set(facilities.map(({ id }) => id)).size).toBe(facilities.length);
  });

  it('uses every known type and no other', () => {
    expect(new Set(facilities.map(({ type }) => type))).toEqual(new Set(FACILITY_TYPES));
  });

  it('names each site', () => {
    expect(facilities.filter(({ name }) => name.trim() === '')).toEqual([]);
  });

  it('cites a source for each site', () => {
    expect(facilities.filter(({ sourceUrl }) => !sourceUrl.startsWith('https://'))).toEqual([]);
  });

  it('has sites in all 47 prefectures and nowhere else', () => {
    const regionCodes = new Set(facilities.map((facility) => findRegion(facility)?.code));
    expect(regionCodes).not.toContain(undefined);
    expect(regionCodes.size).toBe(47);
  });
});

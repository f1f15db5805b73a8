import moment from 'moment-timezone/moment-timezone-utils.js';

const YEARS = [2000, 2100];

/**
 * The packed time-zone data, for the years in which a punch can fall. Dates such as
 * a join date have no zone. Each zone keeps its entry: the library's own filter merges
 * zones, and the older names that linked to them are then lost.
 */
export function trimZones({version, zones, links}) {
  const {filterYears, pack, unpack} = moment.tz;
  const trim = (zone) => pack(filterYears(unpack(zone), ...YEARS));
  return {version, links, zones: zones.map(trim), countries: []};
}

/** A Vite plugin. The whole data reaches from 1844 to 2499. */
export const recentZones = () => ({
  name: 'recent-zones',
  enforce: 'pre',
  transform: {
    filter: {id: /moment-timezone\/data\/packed\/latest\.json$/},
    handler: (json) => ({
      code: JSON.stringify(trimZones(JSON.parse(json))),
      map: null,
    }),
  },
});

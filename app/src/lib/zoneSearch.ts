import {LANGUAGES} from '@hrms/core';
import regions from '@vvo/tzdb/raw-time-zones.json';
import {deburr, keyBy, minBy, once, sortBy} from 'es-toolkit';
import moment from 'moment-timezone';
import {countryName} from './countryName';

const PLACE =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

export interface FoundZone {
  zone: string;
  /** The city that was searched for, or else the one that names the zone. */
  city: string;
  country: string | undefined;
}

export const spaced = (zone: string) => zone.replace(/_/g, ' ');
export const cityOf = (zone: string) =>
  spaced(zone.slice(zone.lastIndexOf('/') + 1));

/** Lower-case words with no accents or punctuation. */
const plain = (text: string) =>
  deburr(text)
    .toLowerCase()
    .replace(/[\s_/,.'’()-]+/g, ' ')
    .trim();

/** The zones are moment's, by which the server checks one. The library describes the main ones. */
const allZones = once(() => {
  const described = keyBy(regions, ({name}) => name);
  return moment.tz
    .names()
    .filter((zone) => PLACE.test(zone))
    .map((zone) => {
      const region = described[zone];
      const countries = region && [
        region.countryName,
        ...LANGUAGES.flatMap(
          (language) => countryName(region.countryCode, language) ?? [],
        ),
      ];
      return {
        zone,
        region,
        cities: [cityOf(zone), ...(region?.mainCities ?? [])],
        otherNames: [zone, ...(countries ?? [])],
      };
    });
});

/** From the closest to the loosest. The last finds Delhi in "New Delhi". */
const MATCHES: ((name: string, wanted: string) => boolean)[] = [
  (name, wanted) => name === wanted,
  (name, wanted) => name.startsWith(wanted),
  (name, wanted) => name.includes(wanted),
  (name, wanted) => ` ${wanted} `.includes(` ${name} `),
];

function distance(name: string, wanted: string) {
  const text = plain(name);
  const place = MATCHES.findIndex((matches) => matches(text, wanted));
  return place < 0 ? Infinity : place;
}

/** The time zones of a city or a country, the closest match first. */
export function searchZones(search: string, language: string): FoundZone[] {
  const wanted = plain(search);
  const found = allZones().flatMap(({zone, region, cities, otherNames}) => {
    const best = minBy(
      [...cities, ...otherNames].map((name) => ({
        name,
        distance: distance(name, wanted),
      })),
      (match) => match.distance,
    );
    if (!best || best.distance === Infinity) return [];
    return {
      zone,
      city: cities.includes(best.name) ? best.name : cityOf(zone),
      country:
        region &&
        (countryName(region.countryCode, language) ?? region.countryName),
      distance: best.distance,
    };
  });
  return sortBy(found, ['distance']);
}

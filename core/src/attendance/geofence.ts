import type {Office} from '../contract/organisation';

const EARTH_RADIUS_M = 6_371_000;
const GOOD_ACCURACY_M = 200;

interface Point {
  lat: number;
  lng: number;
}

/** What a phone reports about its position. All of it may be missing. */
export interface PunchFix {
  lat?: number | null | undefined;
  lng?: number | null | undefined;
  accuracyM?: number | null | undefined;
  mocked?: boolean | undefined;
}

export const NO_LOCATION = {
  lat: null,
  lng: null,
  accuracyM: null,
  offSite: false,
  mocked: false,
  lowAccuracy: false,
  officeName: null,
  distanceM: null,
};

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

function metresBetween(a: Point, b: Point) {
  const arc =
    haversine(b.lat - a.lat) +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc)));
}

/** The nearest office that the point may lie in, or else the nearest of all. */
function nearestOffice(offices: Office[], point: Point, accuracyM: number) {
  let best: {name: string; metres: number; inside: boolean} | undefined;
  for (const office of offices) {
    const metres = metresBetween(point, office);
    const inside = metres <= office.radiusM + accuracyM;
    if (!best || (inside === best.inside ? metres < best.metres : inside)) {
      best = {name: office.name, metres, inside};
    }
  }
  return best;
}

/** Where a punch was made, and its flags (P7). With no office there are none. */
export function locatePunch(offices: Office[], fix: PunchFix) {
  const {lat, lng, accuracyM = null} = fix;
  const fenced = offices.length > 0;
  const mocked = fenced && fix.mocked === true;
  if (lat == null || lng == null) {
    return {...NO_LOCATION, offSite: fenced, mocked};
  }
  const office = nearestOffice(offices, {lat, lng}, accuracyM ?? 0);
  return {
    lat,
    lng,
    accuracyM,
    offSite: office?.inside === false,
    mocked,
    lowAccuracy: fenced && (accuracyM ?? 0) > GOOD_ACCURACY_M,
    officeName: office?.name ?? null,
    distanceM: office ? Math.round(office.metres) : null,
  };
}

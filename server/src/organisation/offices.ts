import {
  type Geofence,
  type Language,
  type Office,
  type SentOffice,
  message,
} from '@hrms/core';
import {newId} from '../platform/ids';
import {Refusal} from '../platform/refusal';

/** The spec's single geofence is the first office (P7). Null leaves no office. */
export function withGeofence(
  offices: Office[],
  geofence: Geofence | null | undefined,
  language: Language,
): Office[] {
  if (geofence === undefined) return offices;
  if (geofence === null) return [];
  const [first, ...others] = offices;
  return [
    {
      id: first?.id ?? newId(),
      name: first?.name ?? message(language, 'first_office'),
      ...geofence,
    },
    ...others,
  ];
}

/** An office that is sent without an id keeps that of its namesake, or is new (L7). */
export function withIds(sent: SentOffice[], stored: Office[]): Office[] {
  const given = sent.flatMap(({id}) => id ?? []);
  if (new Set(given).size < given.length)
    throw new Refusal(422, 'id_taken', {field: 'offices'});
  const unclaimed = stored.filter(({id}) => !given.includes(id));
  const claimByName = (name: string) => {
    const index = unclaimed.findIndex((office) => office.name === name);
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0]?.id;
  };
  return sent.map((office) => ({
    ...office,
    id: office.id ?? claimByName(office.name) ?? newId(),
  }));
}

export const geofenceOf = ([first]: Office[]): Geofence | null =>
  first ? {lat: first.lat, lng: first.lng, radiusM: first.radiusM} : null;

import {type Geofence, type Language, type Office, message} from '@hrms/core';

/** P7: the spec's single geofence is the first office. Null leaves no office. */
export function withGeofence(
  offices: Office[],
  geofence: Geofence | null | undefined,
  language: Language,
): Office[] {
  if (geofence === undefined) return offices;
  if (geofence === null) return [];
  const [first, ...others] = offices;
  return [
    {name: first?.name ?? message(language, 'first_office'), ...geofence},
    ...others,
  ];
}

export const geofenceOf = ([first]: Office[]): Geofence | null =>
  first ? {lat: first.lat, lng: first.lng, radiusM: first.radiusM} : null;

export const workplace = {
  workDays: 'Work days',
  shiftStart: 'Shift starts',
  shiftEnd: 'Shift ends',
  overnight: 'This shift ends on the next morning.',
  timeZone: 'Time zone',
  zoneSearch: 'Search by city or country',
  noZone: 'No time zone found',
  noZoneHint:
    'Try your country, or the English name of the nearest large city.',
  officeHint:
    'A punch from outside this circle is still recorded, and flagged as off-site.',
  officeName: 'Office name',
  usePosition: 'Use my current position',
  found: 'Position found, to within {{metres}} m.',
  noFix: {
    denied: 'Location was not allowed. Allow it, or type the coordinates.',
    blocked:
      'Location is blocked for this app. Allow it in the settings, or type the coordinates.',
    off: 'Location is switched off. Switch it on, or type the coordinates.',
    timeout: 'No position was found. Try again, or type the coordinates.',
  },
  lat: 'Latitude',
  lng: 'Longitude',
  radius: 'Radius in metres',
  radiusSlider: 'Adjust the radius',
  saveOffice: 'Save location',
};

import type {Punch} from '@hrms/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from 'lib/useFormat';

/** Puts into words where a punch was made, and what is doubtful about it (P7). */
export function usePlaceNotes() {
  const {t} = useTranslation();
  const format = useFormat();
  const distance = (metres: number) =>
    metres < 999.5
      ? `${Math.round(metres)} m`
      : `${format.number(Math.round(metres / 100) / 10)} km`;

  function offSite({distanceM, officeName}: Punch) {
    if (distanceM === null) return t('attendance.place.unknown');
    return t('attendance.place.away', {
      distance: distance(distanceM),
      office: officeName ?? t('attendance.place.office'),
    });
  }

  return (punch: Punch) => ({
    office: punch.offSite ? null : punch.officeName,
    warnings: [
      punch.offSite && offSite(punch),
      punch.lowAccuracy &&
        t('attendance.place.vague', {distance: distance(punch.accuracyM ?? 0)}),
      punch.mocked && t('attendance.place.mocked'),
    ].filter((note) => note !== false),
  });
}

export interface Quotas {
  yearlyQuota: number;
  /** Earlier quotas, oldest first, each with the last year that it held for. */
  pastQuotas: {until: number; quota: number}[];
}

export const quotaIn = ({yearlyQuota, pastQuotas}: Quotas, year: number) =>
  pastQuotas.find(({until}) => year <= until)?.quota ?? yearlyQuota;

/** A new quota holds from `year` on, and earlier years keep theirs (L3). */
export function withQuota(
  before: Quotas,
  yearlyQuota: number,
  year: number,
): Quotas {
  const {pastQuotas} = before;
  const settled =
    yearlyQuota === before.yearlyQuota ||
    pastQuotas.some(({until}) => until >= year - 1);
  return {
    yearlyQuota,
    pastQuotas: settled
      ? pastQuotas
      : [...pastQuotas, {until: year - 1, quota: before.yearlyQuota}],
  };
}

/** Rounded, since a quota such as 22.4 has no exact binary form. */
export const daysLeft = (available: number, taken: number) =>
  Math.round((available - taken) * 100) / 100 || 0;

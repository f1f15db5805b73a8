/** A page stays readable at this size, and weighs well under 5 MB (F1). */
export const PHOTO_MAX_SIDE = 1600;
export const PHOTO_QUALITY = 0.8;

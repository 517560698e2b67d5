/** The two values of `subjectMask.data`. */
export const SUBJECT = 255;
export const BACKGROUND = 0;

/** User-visible, in the app and on a challenge link's web page. */
export const DISCLAIMER =
  'A measurement tool. It is not medical or diagnostic, does not train the brain and says nothing about health.';

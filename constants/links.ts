/** The standard's four, and two for the history that slides often use. */
export const NAMED_ACTIONS = [
  'NextPage',
  'PrevPage',
  'FirstPage',
  'LastPage',
  'GoBack',
  'GoForward',
] as const

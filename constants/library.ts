/** Any file's name fits, so every imported title can be edited. */
export const LONGEST_TITLE = 255

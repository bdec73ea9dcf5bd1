/** Any file's name fits, so every imported title can be edited. */
export const LONGEST_TITLE = 255

/** Width over height of the room for a cover, which a Letter page fills. */
export const COVER_ROOM = 612 / 792

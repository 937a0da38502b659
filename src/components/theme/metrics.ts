export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof spacing;

export const radius = 12;
/** For pills and circles. */
export const fullRadius = 999;
/** The least width and height of anything that can be tapped. */
export const touchTarget = 48;
/** The widest that a column of content grows. */
export const columnWidth = 640;
/** From this window width, staff get a rail, and a list sits beside its detail. */
export const deskWidth = 900;

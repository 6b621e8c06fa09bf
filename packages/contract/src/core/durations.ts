/** 24 hours. A calendar day with a daylight saving change is an hour shorter or longer. */
export const dayMs = 24 * 60 * 60 * 1000;

/** Recognises the values of a field in a column whose header is unknown. It only causes a question. */
export interface ValueRule {
  test: (text: string) => boolean;
  /** Whether such values justify a suggestion without support from the header. */
  isConclusive: boolean;
}

function createRule(pattern: RegExp, { isConclusive = false } = {}): ValueRule {
  return { test: text => pattern.test(text), isConclusive };
}

const conclusive = { isConclusive: true };

export const valueRules = {
  email: createRule(/\S@\S+\.\S/, conclusive),
  /** At least nine digits, unless the text starts with a date. */
  phone: createRule(
    /^(?!\d{1,4}[-.]\d\d?[-.]\d{2,4}\b)'?[+(]*(\d[ ().-]*){9,15}(?![\d:])/,
    conclusive,
  ),
  date: createRule(/(^|\s)\d{1,4}[-/. ]+(\d\d?|\p{L}{3,9})[-/. ]+\d{2,4}(?!\d)/u, conclusive),
  time: createRule(/^([01]?\d|2[0-3])([:.uh][0-5]\d?(:\d\d)? ?\p{L}{0,3}| ?[ap]m)$/iu, conclusive),
  score: createRule(/^\d\d? ?[-–] ?\d\d?( \(.*\))?$/, conclusive),
  /** "MO14-1", "H2", "Dames 3", "Ladies 1st XI" or "U14 Girls". */
  teamName: createRule(
    /^([jm]o ?\d\d?-\d\d?|([hdmw]|heren|dames|men'?s?|women'?s?|ladies) ?\d\d?(s|(st|nd|rd|th)( xi)?)?|u\d\d?s? (boys|girls|mixed)|(boys|girls) u\d\d?s?)$/i,
    conclusive,
  ),
  homeOrAway: createRule(/^(home|away|thuis|uit|[hatu])$/i, conclusive),
  identifier: createRule(/^(?=.*\d)[A-Z\d]{3,12}$/),
  position: createRule(/^[1-9]\d?[.=]?$/),
  /** Two to five words, of which the first and last have a capital. */
  personName: createRule(/^\p{Lu}[\p{L}.'’-]*( [\p{L}.'’-]+){0,3} \p{Lu}[\p{L}'’-]+$/u),
  /** At least five characters and at most eight words, starting with a capital. */
  properName: createRule(/^(?=.{5})('t )?\p{Lu}\S*( \S+){0,7}$/u),
};

import {
  createTokenClass,
  registerPlugin,
  registerTokenPlugin,
  State,
  type MultiToken,
} from 'linkifyjs';

export const phoneTokenType = 'phone';

const digits = '0123456789'.split('');
const separators = [' ', '-', '(', ')'];

/** The counts are of the digits after `prefix`. */
const phoneFormats = [
  { prefix: '0', minDigitCount: 9, maxDigitCount: 10, maxDigitCountBeforeSeparator: 8 },
  { prefix: '+', minDigitCount: 10, maxDigitCount: 15, maxDigitCountBeforeSeparator: 10 },
];

/** Adds phone numbers to linkifyjs. It must run before the first text is parsed. */
export function registerPhonePlugin(): void {
  // The scanner reads characters: each format is a chain with one state per digit.
  registerTokenPlugin(phoneTokenType, ({ scanner }) => {
    for (const format of phoneFormats) {
      let state = scanner.start.tt(format.prefix);
      for (let digitCount = 0; digitCount < format.maxDigitCount; digitCount += 1) {
        const isComplete = digitCount + 1 >= format.minDigitCount;
        const nextState = new State<string>(isComplete ? phoneTokenType : undefined);
        state.ta(digits, nextState);
        if (digitCount > 0 && digitCount <= format.maxDigitCountBeforeSeparator) {
          const separatorState = new State<string>();
          state.ta(separators, separatorState);
          separatorState.ta(separators, separatorState);
          separatorState.ta(digits, nextState);
        }
        state = nextState;
      }
    }
    // The same digits can be part of a web or e-mail address.
    scanner.tokens.groups.domain?.push(phoneTokenType);
  });

  // The parser reads the scanner's tokens. Its types declare an instance where it takes the class.
  registerPlugin(phoneTokenType, ({ parser }) => {
    const PhoneToken: unknown = createTokenClass(phoneTokenType, { isLink: true });
    parser.start.tt(phoneTokenType, PhoneToken as MultiToken);
  });
}

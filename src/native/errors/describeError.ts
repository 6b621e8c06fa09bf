import { maxReportTextLength, maxStackFrameCount, type ErrorReport } from '@stickside/contract';

type ErrorDescription = Pick<ErrorReport, 'name' | 'code' | 'message' | 'stack' | 'componentStack'>;

/**
 * A message can hold a name or typed text, which no filter recognizes. So only the part that
 * matches one of these is sent: fixed text of Hermes, React and React Native, and identifiers from
 * the source. A property's name is left out, because it can be a computed key.
 */
const safeMessagePatterns = [
  /^Cannot (read|set) property/,
  /^Cannot convert (undefined|null) value to object/,
  /(^undefined )?is not (a function|a constructor|callable|iterable)/,
  /^Property '\w+' doesn't exist/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Element type is invalid/,
  /^Objects are not valid as a React child/,
  /^Rendered (more|fewer) hooks/,
  /^Too many re-renders/,
  /^Exception in Host(Function|Object)/,
  /^TurboModuleRegistry\.getEnforcing\(\.\.\.\): '\w+' could not be found/,
  /^View config [a-z ]+ for component `\w+`/,
];

/** Matches `TypeError`, `Invariant Violation` and `E_CRYPTO_FAILED`. */
const namePattern = /^[A-Za-z_]+( Violation)?$/;

/** Captures a frame's function, file and position. In a release build the position is `1:bytecodeOffset`. */
const framePattern = /^ +at ([\w$.<>?() ]{1,80}?) \((.*):(\d{1,9}:\d{1,9})\)$/;

function findMatch(value: unknown, patterns: RegExp[]): string | undefined {
  if (typeof value !== 'string') return undefined;
  const matches = patterns.map(pattern => pattern.exec(value)?.[0]);
  return matches.find(Boolean)?.slice(0, maxReportTextLength);
}

/** Omits each frame's file, whose path holds an installation's id or Metro's address. */
function listFrames(stack: unknown): string[] {
  if (typeof stack !== 'string') return [];
  const frames = stack.split('\n').flatMap(line => {
    const [, functionName, file, position] = framePattern.exec(line) ?? [];
    const isInBundle = functionName && position && file?.includes('bundle');
    return isInBundle ? [`at ${functionName} (bundle:${position})`] : [];
  });
  return frames.slice(0, maxStackFrameCount);
}

/** Returns the parts of `error` that come from the program, and none that can come from its data. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { name: typeof error, stack: [], componentStack: [] };
  // Native modules and `ApiError` set `code`. React Native sets `componentStack` on a render error.
  const { code, componentStack } = error as { code?: unknown; componentStack?: unknown };
  return {
    name: findMatch(error.name, [namePattern]),
    code: findMatch(code, [namePattern]),
    message: findMatch(error.message, safeMessagePatterns),
    // A stack starts with the message, whose lines can have the form of a frame.
    stack: listFrames(error.stack?.replace(error.message, '')),
    componentStack: listFrames(componentStack),
  };
}

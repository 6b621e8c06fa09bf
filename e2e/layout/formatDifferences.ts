import { differenceTypes, type Difference } from './findDifferences';

const maxReportedCount = 10;
const maxTextLength = 40;

function formatDifference({ type, componentPath, text, mismatches }: Difference): string[] {
  const quotedText = text && ` ${JSON.stringify(text.slice(0, maxTextLength))}`;
  return [
    `  ${type}: ${componentPath}${quotedText}`,
    ...mismatches.map(
      ({ property, expected, actual }) =>
        `    ${property}: expected ${expected.toFixed(1)} (browser), actual ${actual.toFixed(1)} (Yoga)`,
    ),
  ];
}

/** Lists the most severe of `differences`. One resized box offsets all the boxes after it. */
export function formatDifferences(differences: Difference[]): string {
  const lines = differenceTypes
    .flatMap(type => differences.filter(difference => difference.type === type))
    .slice(0, maxReportedCount)
    .flatMap(formatDifference);
  const omittedCount = differences.length - maxReportedCount;
  if (omittedCount > 0) lines.push(`  and ${omittedCount} more`);
  return lines.join('\n');
}

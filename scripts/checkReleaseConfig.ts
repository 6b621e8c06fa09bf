// Gradle and Xcode run this script before they compile the app for a release.
import { releaseServerUrl } from '../src/native/config';

/** The names that RFC 2606 reserves for examples and invalid addresses. */
const placeholderHostPattern = /(^|\.)(example(\.(com|net|org))?|invalid)$/;

function findServerUrlError(serverUrl: string): string | undefined {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
  if (url?.protocol !== 'https:' || url.origin !== serverUrl) {
    return 'must be an HTTPS origin in lower case, without port 443, a path or a trailing slash';
  }
  if (placeholderHostPattern.test(url.hostname)) {
    return "must be the production server's origin instead of a placeholder";
  }
  return undefined;
}

const serverUrlError = findServerUrlError(releaseServerUrl);
if (serverUrlError) {
  // Xcode lists a line that starts with "error:" among the build's errors.
  console.error(
    `error: releaseServerUrl in src/native/config.ts ${serverUrlError}, received "${releaseServerUrl}"`,
  );
  process.exitCode = 1;
}

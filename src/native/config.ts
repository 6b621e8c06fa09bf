// scripts/checkReleaseConfig.ts loads this file in Node, so it must not import React Native.

/** The server that release builds use: an HTTPS origin without a trailing slash. */
export const releaseServerUrl = 'https://stickside.example';

/** The port of the dev server, which debug builds reach on Metro's host. */
export const devServerPort = 3000;

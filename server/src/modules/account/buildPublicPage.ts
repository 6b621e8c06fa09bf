interface PageContent {
  title: string;
  dutchHtml: string;
  englishHtml: string;
}

/** Returns a web page with the sections `#nl` and `#en`. The arguments are not escaped. */
export function buildPublicPage({ title, dutchHtml, englishHtml }: PageContent): string {
  return `<!doctype html>
<html lang="nl">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>Stickside: ${title}</title>
  <style>
    body { font: 1.0625rem/1.55 system-ui, sans-serif; max-width: 38rem; margin: auto; padding: 1.5rem; }
    section + section { border-top: 1px solid; margin-top: 2rem; }
  </style>
</head>
<body>
<main>
  <h1>Stickside</h1>
  <p><a href="#en" lang="en">Read this in English</a></p>
  <section id="nl">${dutchHtml}
  </section>
  <section id="en" lang="en">${englishHtml}
  </section>
</main>
</body>
</html>
`;
}

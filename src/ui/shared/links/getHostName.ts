/** "https://www.example.org/news" gives "example.org". */
export function getHostName(url: string): string | undefined {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1];
}

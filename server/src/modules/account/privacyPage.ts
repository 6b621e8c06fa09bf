import { routes } from '@stickside/contract';

import type { Publisher } from '../../dependencies';
import { escapeHtml } from '../../escapeHtml';
import { buildPublicPage } from './buildPublicPage';

const accountDeletionPath = routes.getAccountDeletionPage.path;

/** Returns the built-in policy. Apart from `publisher`, it holds for every installation. */
export function buildPrivacyPage(publisher: Publisher): string {
  const nameHtml = escapeHtml(publisher.name);
  const emailHtml = escapeHtml(publisher.email);
  const contactHtml = `<a href="mailto:${emailHtml}">${emailHtml}</a>`;
  return buildPublicPage({
    title: 'privacybeleid / privacy policy',
    dutchHtml: `
    <h2>Privacybeleid</h2>
    <p>Je club gebruikt Stickside om wedstrijden, trainingen en taken te regelen, en bepaalt wie een account krijgt. Stickside volgt je niet en leest je locatie en contacten niet.</p>
    <h3>Wie is verantwoordelijk</h3>
    <p>Je club is verantwoordelijk voor de gegevens van haar leden. De uitgever van deze app, ${nameHtml}, beheert de server waarop ze staan.</p>
    <h3>Dit wordt opgeslagen</h3>
    <ul>
      <li><strong>Je account:</strong> naam, e-mailadres, telefoonnummer, lidnummer, foto, taal, teams, rollen, rugnummer en ouderkoppelingen.</li>
      <li><strong>Wat jij, je ouders of je club invullen:</strong> aanwezigheid, afwezigheid met de reden, reacties op vragen, taken, boekingen in de pot, contracten en gewerkte uren.</li>
      <li><strong>Berichten:</strong> wat je schrijft of rapporteert, tot waar je hebt gelezen, wie je blokkeert en wanneer je de regels hebt geaccepteerd.</li>
      <li><strong>Je telefoon:</strong> het soort toestel, wanneer je de app voor het laatst gebruikte, en het adres en je keuzes voor meldingen.</li>
      <li><strong>Als gast:</strong> alleen het adres van je telefoon voor meldingen, met je club, je taal en je keuzes voor meldingen.</li>
      <li><strong>Techniek:</strong> je IP-adres als je een code aanvraagt of invult, tegen misbruik. Fouten komen in het logboek van de server.</li>
    </ul>
    <h3>Wie ziet wat</h3>
    <ul>
      <li>Leden van je club zien je naam, foto en rollen. Ze zien ook je telefoonnummer en e-mailadres, tenzij je die verbergt. Bij een kind worden ze verborgen zodra er een ouder wordt gekoppeld.</li>
      <li>Je team en de ouders van de spelers zien je aanwezigheid, taken, de pot en je berichten. Je afmeldreden zien alleen jij, je ouders en de teambegeleiding.</li>
      <li>De beheerders van je club beheren je account. Ze zien ook contracten, uren, antwoorden op clubactiviteiten en gerapporteerde berichten.</li>
      <li>Gasten zien het programma, de uitslagen en het nieuws dat je club publiceert, maar geen ledengegevens.</li>
    </ul>
    <h3>Andere partijen</h3>
    <p>Meldingen lopen via Apple of Google, en e-mail via de maildienst van de uitgever. De bestelpagina en de YouTube-video van je club komen van die websites, met hun eigen privacybeleid. Zet je je agenda in een agenda-app, dan krijgt die dienst je activiteiten.</p>
    <h3>Hoe lang</h3>
    <p>Je gegevens blijven totdat jij of je club ze verwijdert. Je IP-adres verdwijnt na ongeveer twee uur, een melding na 30 dagen, een ongebruikte inlog na 180 dagen en een regel in het logboek van de beheerders na een jaar. Back-ups en logboeken van de uitgever kunnen langer bestaan.</p>
    <h3>Wijzigen, verwijderen en vragen</h3>
    <p>In je profiel wijzig je je contactgegevens en foto, en kun je <a href="${accountDeletionPath}#nl">je account verwijderen</a>. Wil je je gegevens inzien of heb je een vraag? Ga naar de ledenadministratie van je club. De uitgever bereik je via ${contactHtml}.</p>`,
    englishHtml: `
    <h2>Privacy policy</h2>
    <p>Your club uses Stickside to organise matches, trainings and duties, and decides who gets an account. Stickside does not track you, and does not read your location or contacts.</p>
    <h3>Who is responsible</h3>
    <p>Your club is responsible for its members' data. This app's publisher, ${nameHtml}, runs the server on which it is kept.</p>
    <h3>What is stored</h3>
    <ul>
      <li><strong>Your account:</strong> name, e-mail address, phone number, member number, photo, language, teams, roles, shirt number and parent links.</li>
      <li><strong>What you, your parents or your club enter:</strong> attendance, absences with their reason, replies to questions, duties, pot entries, contracts and hours worked.</li>
      <li><strong>Messages:</strong> what you write or report, how far you have read, whom you block and when you accepted the rules.</li>
      <li><strong>Your phone:</strong> the kind of device, when you last used the app, and the address and your choices for notifications.</li>
      <li><strong>As a guest:</strong> only your phone's address for notifications, with your club, your language and your choices for notifications.</li>
      <li><strong>Technical:</strong> your IP address when you ask for or enter a code, to prevent misuse. Errors go into the server's log.</li>
    </ul>
    <h3>Who sees what</h3>
    <ul>
      <li>Your club's members see your name, photo and roles. They also see your phone number and e-mail address, unless you hide them. A child's are hidden as soon as a parent is linked.</li>
      <li>Your team and its players' parents see your attendance, duties, the pot and your messages. Only you, your parents and the team's staff see your reason for absence.</li>
      <li>Your club's admins manage your account. They also see contracts, hours, answers to club events and reported messages.</li>
      <li>Guests see the schedule, the results and the news that your club publishes, but no members' details.</li>
    </ul>
    <h3>Other parties</h3>
    <p>Notifications go through Apple or Google, and e-mail through the publisher's mail service. Your club's ordering page and YouTube video come from those websites, which have their own privacy policies. If you add your agenda to a calendar app, that service receives your activities.</p>
    <h3>For how long</h3>
    <p>Your data stays until you or your club deletes it. Your IP address is deleted after about two hours, a notification after 30 days, an unused sign-in after 180 days and a line in the admins' log after a year. The publisher's backups and logs can last longer.</p>
    <h3>Changing, deleting and asking</h3>
    <p>In your profile you change your contact details and photo, and can <a href="${accountDeletionPath}#en">delete your account</a>. To see your data or ask a question, contact your club's membership secretary. You can reach the publisher at ${contactHtml}.</p>`,
  });
}

import { buildPublicPage } from './buildPublicPage';

/** Google Play requires a web page on which users can find out how to have their account deleted. */
export const accountDeletionPage = buildPublicPage({
  title: 'account verwijderen / delete your account',
  dutchHtml: `
    <h2>Je account verwijderen</h2>
    <p><strong>In de app:</strong> ga naar Meer, open je profiel en kies Account verwijderen. Je account is dan meteen weg.</p>
    <p><strong>Zonder de app:</strong> mail de ledenadministratie van je club vanaf het adres waarmee je inlogt, en vraag om je Stickside-account te verwijderen. Een beheerder van de club doet dat dan voor je. Ouders kunnen dit voor hun kind vragen.</p>
    <p><strong>Dit verdwijnt:</strong> je naam, e-mailadres, telefoonnummer, lidnummer, foto, teams, ouderkoppelingen, apparaten, afmeldredenen en berichten.</p>
    <p><strong>Dit bewaart de club, zonder je naam:</strong> boekingen in de pot, gewerkte uren, en eerdere aanwezigheid en taken. Zo blijven de totalen kloppen. Ook blijft er een onleesbare code van je naam en lidnummer, zodat een oude ledenlijst je account niet terugzet.</p>
    <p>Heb je een contract met de club? Dat document blijft in de administratie totdat een beheerder het verwijdert.</p>
    <p>Ben je de enige beheerder van je club? Maak dan eerst iemand anders beheerder.</p>`,
  englishHtml: `
    <h2>Delete your account</h2>
    <p><strong>In the app:</strong> go to More, open your profile and choose Delete account. Your account is deleted at once.</p>
    <p><strong>Without the app:</strong> e-mail your club's membership secretary from the address you sign in with, and ask for your Stickside account to be deleted. One of the club's admins will do it for you. Parents can ask this for their child.</p>
    <p><strong>What is deleted:</strong> your name, e-mail address, phone number, member number, photo, teams, parent links, devices, reasons for absence and messages.</p>
    <p><strong>What the club keeps, without your name:</strong> pot entries, hours worked, and past attendance and duties, so that the totals still add up. An unreadable code of your name and member number also stays, so that an old member list does not bring your account back.</p>
    <p>Do you have a contract with the club? That document stays in its records until an admin removes it.</p>
    <p>Are you your club's only admin? Then make someone else an admin first.</p>`,
});

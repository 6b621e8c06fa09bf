import { demoLogins } from '../demoLogins';

export interface DemoMessage {
  hoursAgo: number;
  /** A member's name, or the index of one of the team's generated players. */
  author: string | number;
  body: string;
  report?: { reporterName: string; reason: string };
}

const { parent, player, trainer, manager, sharedAddress } = demoLogins;

function defineMessage(hoursAgo: number, author: string | number, body: string): DemoMessage {
  return { hoursAgo, author, body };
}

export const demoMessagesByTeamName: Record<string, DemoMessage[]> = {
  'MO14-1': [
    defineMessage(74, trainer.name, 'Great energy at training. The press is starting to work!'),
    defineMessage(73.6, 'Anouk Bakker', 'Noor is still talking about her backhand goal'),
    defineMessage(50, 'Marieke Smit', 'Has anyone found a left shin guard? Blue, marked ISA.'),
    defineMessage(49.2, trainer.name, "It was in the ball bag. I'll bring it on Saturday."),
    defineMessage(49, 'Marieke Smit', 'Thank you!'),
    defineMessage(26, parent.name, 'The pancake menu is here: https://example.org/pancakes'),
    defineMessage(25.9, parent.name, "Please answer in the app, so I know how many we'll be."),
    defineMessage(25, 'Joost Hendriks', 'We are in. Zoë wants to know if parents go in goal.'),
    defineMessage(2.2, sharedAddress.name, 'Yara and I are coming. Is there a gluten-free one?'),
    defineMessage(0.6, trainer.name, 'Cold on Saturday, so bring gloves and a thermal shirt'),
  ],
  'Heren 2': [
    defineMessage(97, 0, 'What a second half, lads'),
    {
      ...defineMessage(96.7, 1, 'No thanks to that referee. Useless, should never whistle again.'),
      report: { reporterName: manager.name, reason: 'The referee is a volunteer from our club.' },
    },
    defineMessage(96.5, player.name, 'Easy. You are welcome to take the whistle next time.'),
    defineMessage(52, manager.name, 'A few of you are in the red in the pot. Please top up.'),
    defineMessage(51.4, 2, 'Guilty. Sending it tonight.'),
    defineMessage(28, manager.name, 'Our house for the team weekend: https://example.org/house'),
    defineMessage(27.8, player.name, 'Looks great. I can drive, three seats free.'),
    defineMessage(27.5, 3, "I'll take one!"),
    defineMessage(3, trainer.name, 'Penalty corners at the next training. Bring your masks.'),
    defineMessage(1.4, 0, "I'll be ten minutes late, start without me."),
  ],
  'Dames 2': [
    defineMessage(70, 0, 'The new away socks are in. Pick up a pair at the bar.'),
    defineMessage(69.5, parent.name, 'They are in the box under the trophy cabinet.'),
    defineMessage(30, 1, 'Who is up for dinner after the match on Sunday?'),
    defineMessage(29.8, 2, 'Me!'),
    defineMessage(29.1, parent.name, 'Count me in, if I can find a babysitter.'),
    defineMessage(4, 1, 'Table booked for 18:30. There is room for two more.'),
  ],
};

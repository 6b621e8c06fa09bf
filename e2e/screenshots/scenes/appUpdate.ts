import { demoLogins } from '@dev/demoLogins';
import { errorStatuses, type ErrorBody } from '@stickside/contract';

import type { Scene } from '../Scene';

const errorBody: ErrorBody = {
  code: 'updateRequired',
  message: 'appVersion is below minimumAppVersion',
  storeUrls: { ios: 'https://example.org/app-store' },
};

export const scenes: Scene[] = [
  {
    name: 'app-update',
    user: demoLogins.parent.name,
    async open({ phone, t }) {
      const answerButton = phone.getControl(new RegExp(`: ${t('attendance.states.unknown')}$`));
      await answerButton.first().waitFor();
      await phone.page.route('**/attendance', route =>
        route.fulfill({ status: errorStatuses.updateRequired, json: errorBody }),
      );
      await answerButton.first().click();
      await phone.waitForText(t('appUpdate.title'));
    },
  },
];
